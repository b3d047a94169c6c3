import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { NoticeAction } from '@/lib/notice';
import { colors, radii, tint } from '@/lib/theme';

import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

function notice({
  isVisible,
  text1,
  props: { action },
  hide,
}: ToastConfigParams<{ action?: NoticeAction }>): ReactElement | null {
  // A hidden toast only slides off the screen, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <View role="status" style={[layout.row, styles.notice]}>
      <Text style={[layout.fill, styles.text]}>{text1}</Text>
      {action && (
        <Button
          kind="link"
          cancelable={false}
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** Draws whatever `showNotice` says. */
export function NoticeHost(): ReactElement {
  return <Toast type="notice" config={{ notice }} topOffset={useSafeAreaInsets().top + 8} />;
}

const styles = StyleSheet.create({
  notice: {
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: tint(colors.gold, 0.5),
    borderRadius: radii.card,
    backgroundColor: colors.charcoal,
  },
  text: { paddingVertical: 15 },
});
