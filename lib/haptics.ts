import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform } from 'react-native';

// A browser can only buzz, which is no light touch.
const onPhone = Platform.OS !== 'web';

export function tapLightly(): void {
  if (onPhone) void impactAsync(ImpactFeedbackStyle.Light);
}

export function tapSuccess(): void {
  if (onPhone) void notificationAsync(NotificationFeedbackType.Success);
}
