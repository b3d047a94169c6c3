import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform, type ViewStyle } from 'react-native';

// React Native's types omit this web style.
const INVISIBLE = { visibility: 'hidden' } as ViewStyle;

export function getStackOptions(isFocused: boolean): NativeStackNavigationOptions {
  if (Platform.OS !== 'web') {
    // iOS's full-screen back swipe would compete with the map, the slider and the sheet.
    return { headerShown: false, fullScreenGestureEnabled: false };
  }
  // Under the default `display: none`, a covered list measures its rows as 0 and renders them all.
  return {
    headerShown: false,
    presentation: 'transparentModal',
    contentStyle: !isFocused && INVISIBLE,
  };
}
