import type {HapticsService} from '../../src/services/haptics';

export interface FakeHaptics extends HapticsService {
  impactCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    impactCount: 0,
    playImpact() {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}
