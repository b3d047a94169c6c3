import { type ComponentProps, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { colors, radii } from '@/lib/theme';

import { AlertCaption } from './AlertCaption';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Caption } from './Text';

const MIN_HEIGHT = 50;
const MAX_FONT_SCALE = 1.4;

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  /** Stands in the empty field, and moves above the text once there is some. */
  label: string;
  /** For a field whose text explains itself, such as a search. */
  labelFades?: boolean;
  icon?: IconName;
  error?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  labelFades,
  icon,
  error,
  trailing,
  style,
  ...input
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const labelRaised = Boolean(input.value || input.multiline) && !labelFades;
  const { fontScale } = useWindowDimensions();
  const minHeight = MIN_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);

  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          layout.smoked,
          styles.frame,
          focused && styles.focused,
          Boolean(error) && styles.faulty,
        ]}
      >
        {icon && <Icon name={icon} size={20} color={focused ? colors.gold : colors.muted} />}
        <View style={layout.fill}>
          {labelRaised && (
            <Caption aria-hidden numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
              {label}
            </Caption>
          )}
          <TextInput
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.muted}
            selectionColor={colors.goldDark}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...input}
            onFocus={(event) => {
              setFocused(true);
              input.onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              input.onBlur?.(event);
            }}
            style={[
              styles.input,
              { minHeight },
              labelRaised && styles.lowered,
              input.multiline && styles.tall,
            ]}
          />
        </View>
        {trailing}
      </View>
      {error ? (
        <AlertCaption color={colors.danger} style={styles.error}>
          {error}
        </AlertCaption>
      ) : null}
    </View>
  );
}

/** A button at the end of a field. */
export function FieldButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton bare color={colors.muted} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 13,
    borderRadius: radii.field,
  },
  focused: { borderColor: colors.gold },
  faulty: { borderColor: colors.danger },
  label: { position: 'absolute', top: 5, left: 0, right: 0, fontSize: 12, pointerEvents: 'none' },
  // The frame shows the focus, so the browser's own outline is not needed.
  input: {
    width: '100%',
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lowered: { paddingTop: 16 },
  tall: {
    minHeight: 150,
    marginTop: 24,
    marginBottom: 10,
    paddingTop: 0,
    textAlignVertical: 'top',
  },
  button: { marginRight: -10 },
  error: { paddingHorizontal: 4 },
});
