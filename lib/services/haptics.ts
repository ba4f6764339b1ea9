import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A phone that cannot vibrate loses nothing else. */
const ignore = () => undefined;

export const haptics = {
  rep: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
  firm: () => void impactAsync(ImpactFeedbackStyle.Heavy).catch(ignore),
  soft: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  warning: () => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore),
};
