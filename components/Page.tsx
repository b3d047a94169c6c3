import { type PropsWithChildren, type ReactElement, type ReactNode, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  type StyleProp,
  StyleSheet,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';

import { useBottomGap, useGutter } from '@/hooks/layout';
import { colors, tint } from '@/lib/theme';

import { layout } from './layout';

/** Enough to show a field's error beneath it. */
const FIELD_CLEARANCE = 32;

interface Props extends PropsWithChildren {
  /** Stays in view under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Inside a sheet or panel: as tall as its content, and on the parent's own surface. */
  inset?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Scrolling content between the gutters, which keeps the field in use clear of the keyboard. */
export function Page({ footer, inset, style, children }: Props): ReactElement {
  const paddingHorizontal = useGutter();
  const bottomGap = useBottomGap();
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);

  function revealFocusedField(): void {
    if (!Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, fieldTop, _width, fieldHeight) =>
      frame.current?.measureInWindow((_left, top, _frameWidth, height) => {
        const hidden = fieldTop + fieldHeight + FIELD_CLEARANCE - (top + height);
        if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + hidden });
      }),
    );
  }

  return (
    <>
      <View ref={frame} onLayout={revealFocusedField} style={inset ? layout.shrink : layout.fill}>
        <ScrollView
          ref={scroller}
          onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingHorizontal, paddingBottom: footer ? 12 : bottomGap },
            style,
          ]}
        >
          {children}
        </ScrollView>
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            !inset && styles.bar,
            { paddingHorizontal, paddingBottom: bottomGap },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingTop: 2 },
  footer: { gap: 8, paddingTop: 4 },
  bar: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: tint(colors.ink, 0.85),
  },
});
