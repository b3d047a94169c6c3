import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { layout } from '@/components/layout';
import { Caption, Heading } from '@/components/Text';
import { usePointsHistory } from '@/hooks/profile';
import { t } from '@/lib/i18n';

import { PointsRow } from './PointsRow';

const SHOWN = 3;

export function RecentPoints(): ReactElement | null {
  const navigation = useNavigation();
  const entries = usePointsHistory().data?.slice(0, SHOWN);
  if (!entries) return null;

  return (
    <>
      <View style={[layout.row, styles.heading]}>
        <Heading style={layout.fill}>{t('points.history')}</Heading>
        <Button
          kind="link"
          label={t('points.seeAll')}
          onPress={() => navigation.navigate('Points')}
        />
      </View>
      {entries.length === 0 ? (
        <Card>
          <Caption>{t('points.noneHint')}</Caption>
        </Card>
      ) : (
        <RowCard>
          {entries.map((entry) => (
            <PointsRow key={entry.id} entry={entry} />
          ))}
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: -4, marginBottom: -10 } });
