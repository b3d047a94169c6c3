import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

import { colors } from '@/lib/theme';

interface Props extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/**
 * A scrim above the screen. `Modal` provides Android's back button, and the browser's Escape key
 * and focus trap. iOS needs neither, and cannot present a `Modal` above or right after another.
 */
export function ModalLayer({ label, onClose, children }: Props): ReactElement {
  const scrim = (
    <View
      // Takes the browser's initial focus, which would otherwise scroll to a control.
      tabIndex={-1}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      {children}
    </View>
  );
  if (Platform.OS === 'ios') return scrim;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {scrim}
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { zIndex: 2, backgroundColor: colors.scrim } });
