import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Placeholder } from '@/components/Placeholder';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';

/** For whoever built the app without its settings. A customer never sees it. */
export function MissingSettings({ names }: { names: string[] }): ReactElement {
  return (
    <Screen>
      <Placeholder picture="logo" title={t('trouble.notSetUp')} message={t('trouble.setThese')}>
        <Card style={styles.names}>
          {names.map((name) => (
            <Text key={name} selectable variant="tag" color={colors.gold}>
              {name}
            </Text>
          ))}
        </Card>
      </Placeholder>
    </Screen>
  );
}

const styles = StyleSheet.create({ names: { maxWidth: '100%' } });
