import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, TOUCH_SIZE } from '@/lib/theme';
import { nameOf, titleOf } from '@/lib/wording';
import type { Option, OptionGroup } from '@domain/catalogue';
import { chosenIn, onOffer, toggleOption } from '@domain/options';

import { Icon } from '../Icon';
import { layout } from '../layout';
import { Tag } from '../Tag';
import { Caption, Heading, Text } from '../Text';
import { Touch } from '../Touch';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

function noteOn(option: Option): string {
  if (!onOffer(option)) return t('menu.soldOut');
  if (option.priceDelta === 0) return '';
  return (option.priceDelta > 0 ? '+' : '') + formatRubles(option.priceDelta);
}

interface Props {
  group: OptionGroup;
  optionIds: string[];
  onChange: (optionIds: string[]) => void;
}

export function OptionChoices({ group, optionIds, onChange }: Props): ReactElement {
  const several = group.maxChoices > 1;
  const role = group.required && !several ? 'radio' : 'checkbox';
  const full = several && chosenIn(group, optionIds).length >= group.maxChoices;

  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={titleOf(group)}>
      <View style={[layout.row, styles.heading]}>
        <Heading variant="card" style={layout.fill}>
          {titleOf(group)}
        </Heading>
        {role === 'checkbox' && group.options.length > 1 && (
          <Caption>{t('menu.upTo', { max: group.maxChoices })}</Caption>
        )}
        {group.required && <Tag label={t('menu.required')} color={colors.gold} />}
      </View>
      {group.options.map((option) => {
        const checked = optionIds.includes(option.id);
        const disabled = !checked && (full || !onOffer(option));
        return (
          <Touch
            key={option.id}
            role={role}
            aria-checked={checked}
            label={`${nameOf(option)} ${noteOn(option)}`.trim()}
            disabled={disabled}
            onPress={() => onChange(toggleOption(group, optionIds, option.id))}
            style={[layout.row, styles.option]}
          >
            <Icon
              name={disabled ? 'remove' : MARKS[role][checked ? 'on' : 'off']}
              size={24}
              color={checked ? colors.gold : colors.muted}
            />
            <Text color={disabled ? colors.muted : colors.text} style={layout.fill}>
              {nameOf(option)}
            </Text>
            <Caption>{noteOn(option)}</Caption>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 14, marginBottom: 2 },
  option: { minHeight: TOUCH_SIZE },
});
