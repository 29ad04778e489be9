import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  // A haptic failure must not affect the action that it accompanies.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
