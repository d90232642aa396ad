import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

// A phone without a motor still saves the payment.
const felt = (feedback) => feedback.catch((error) => console.warn('No haptic feedback', error));

export const haptics = {
  success: () => felt(notificationAsync(NotificationFeedbackType.Success)),
  refusal: () => felt(notificationAsync(NotificationFeedbackType.Error)),
  tap: () => felt(impactAsync(ImpactFeedbackStyle.Medium)),
};
