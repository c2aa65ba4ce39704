import {Component, type ReactNode} from 'react';

import type {CrashReporter} from '../../services/crashReporter';
import {RecoveryScreen} from './RecoveryScreen';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: (hasRestarted: boolean) => ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
  hasRestarted: boolean;
}

export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state: CrashBoundaryState = {hasCrashed: false, hasRestarted: false};

  static getDerivedStateFromError(): Partial<CrashBoundaryState> {
    return {hasCrashed: true};
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.captureError(error);
  }

  override render(): ReactNode {
    if (this.state.hasCrashed) {
      return (
        <RecoveryScreen onRestart={() => this.setState({hasCrashed: false, hasRestarted: true})} />
      );
    }
    return this.props.children(this.state.hasRestarted);
  }
}
