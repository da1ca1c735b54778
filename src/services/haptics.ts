import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export interface HapticsService {
  playWarning: () => Promise<void>;
}

export const deviceHaptics: HapticsService = {
  playWarning: () => notificationAsync(NotificationFeedbackType.Warning),
};
