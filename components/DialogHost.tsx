import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii } from '@/lib/theme';
import { useDialog } from '@/stores/dialog';

import { Button } from './Button';
import { Card } from './Card';
import { EntranceView } from './EntranceView';
import { IconDisc } from './IconDisc';
import { layout } from './layout';
import { ModalLayer } from './ModalLayer';
import { Heading, Text } from './Text';

const INTENTS = {
  ask: { color: colors.gold, icon: 'help' },
  confirm: { color: colors.success, icon: 'checkmark' },
  warn: { color: colors.danger, icon: 'alert' },
} as const;

/** Draws whatever `ask` is asking. */
export function DialogHost(): ReactElement | null {
  const dialog = useDialog(({ open }) => open);
  if (!dialog) return null;
  const { intent, title, message, details, yes, no, answer } = dialog;

  return (
    <ModalLayer label={title} onClose={() => answer(false)}>
      <EntranceView style={[layout.centre, styles.container]}>
        <View style={[styles.dialog, { borderColor: INTENTS[intent].color }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <View style={layout.centre}>
              <IconDisc {...INTENTS[intent]} size={56} />
            </View>
            <Heading variant="title" centred>
              {title}
            </Heading>
            {message ? (
              <Text color={colors.muted} centred>
                {message}
              </Text>
            ) : null}
            {details && details.length > 0 && (
              <Card>
                {details.map((detail, index) => (
                  <Text key={index}>{detail}</Text>
                ))}
              </Card>
            )}
            <Button
              kind={intent === 'warn' ? 'danger' : 'main'}
              label={yes}
              onPress={() => answer(true)}
              style={styles.answer}
            />
            {no ? <Button kind="quiet" label={no} onPress={() => answer(false)} /> : null}
          </ScrollView>
        </View>
      </EntranceView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, padding: 20 },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderWidth: 1.5,
    borderRadius: radii.sheet,
    backgroundColor: colors.charcoal,
  },
  content: { padding: 22, gap: 10 },
  answer: { marginTop: 8 },
});
