import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';

import type {HapticsService} from '../haptics';

export const deviceHaptics: HapticsService = {
  playImpact() {
    // A device without a haptic engine is no error.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
