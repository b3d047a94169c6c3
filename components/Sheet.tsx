import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomGap, useGutter } from '@/hooks/layout';
import { t } from '@/lib/i18n';
import { colors, COLUMN_WIDTH, radii } from '@/lib/theme';

import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { NoticeHost } from './NoticeHost';

const SPRING = { damping: 38, stiffness: 420, mass: 0.9, overshootClamping: true };

interface Props extends PropsWithChildren {
  label: string;
  /** Stays at the bottom while the content scrolls. */
  footer: ReactNode;
  onClose: () => void;
}

/** The library's backdrop at opacity 0 would receive no touches on a phone. */
function DismissArea(): ReactElement {
  const { close } = useBottomSheet();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID="sheet-backdrop"
      onPress={() => close()}
      style={StyleSheet.absoluteFill}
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
    <ModalLayer label={label} onClose={onClose}>
      <GestureHandlerRootView style={styles.column}>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + 24}
          animationConfigs={SPRING}
          handleComponent={null}
          backdropComponent={DismissArea}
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
      {/* On Android the modal is a separate window, which covers the app's own host. */}
      <NoticeHost />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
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
