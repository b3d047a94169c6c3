import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

/** A passing message at the top of the screen, which stays longer if it offers an action. */
export function showNotice(text: string, action?: NoticeAction): void {
  Toast.show({
    type: 'notice',
    text1: text,
    props: { action },
    visibilityTime: action ? 6000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(text);
}
