import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { Modal, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomGap, useGutter } from '@/hooks/layout';
import { t } from '@/lib/i18n';
import { colors, COLUMN_WIDTH, radii } from '@/lib/theme';

import { IconButton } from './IconButton';

const SPRING = { damping: 38, stiffness: 420, mass: 0.9, overshootClamping: true };

interface Props extends PropsWithChildren {
  label: string;
  /** Stays at the bottom while the content scrolls. */
  footer: ReactNode;
  onClose: () => void;
}

/**
 * A modal brings Android's back button and the browser's Escape and focus trap. iOS needs neither,
 * and could not show a dialog above one.
 */
function Layer({ label, onClose, children }: Omit<Props, 'footer'>): ReactElement {
  const scrim = (
    <View
      // Takes the browser's first focus, which would otherwise scroll to an option.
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

function TapOutside(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      opacity={0}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function Surface({ style }: ViewProps): ReactElement {
  return <View style={[style, styles.surface]} />;
}

/** A panel that springs up from the bottom, as tall as its content, and drags down to dismiss. */
export function Sheet({ label, footer, onClose, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const paddingHorizontal = useGutter();
  const paddingBottom = useBottomGap();
  const [footerHeight, setFooterHeight] = useState(69 + paddingBottom);

  return (
    <Layer label={label} onClose={onClose}>
      <GestureHandlerRootView style={styles.column}>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + 24}
          animationConfigs={SPRING}
          handleComponent={null}
          backdropComponent={TapOutside}
          backgroundComponent={Surface}
          onClose={onClose}
        >
          <BottomSheetScrollView
            style={styles.surface}
            contentContainerStyle={{ paddingBottom: footerHeight }}
          >
            {children}
          </BottomSheetScrollView>
          <View style={styles.grip} />
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
            style={styles.close}
          />
        </BottomSheet>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingHorizontal, paddingBottom }]}
        >
          {footer}
        </View>
      </GestureHandlerRootView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { zIndex: 2, backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.charcoal,
  },
  grip: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.muted,
    pointerEvents: 'none',
  },
  close: { position: 'absolute', top: 12, right: 12 },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.charcoal,
  },
});
