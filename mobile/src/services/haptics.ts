import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export interface Haptics {
  playTap(): void;
  playSuccess(): void;
  playWarning(): void;
}

export const nativeHaptics: Haptics = {
  playTap: () => void impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
};
