import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';

export function RecoveryScreen({onRestart}: {onRestart: () => void}): ReactElement {
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon="lifebuoy"
          title="Something went wrong"
          message="Portico hit a problem. Everything you’ve saved is safe.">
          <Button label="Start again" icon="refresh" onPress={onRestart} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
