import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { Caption, Heading, Text } from '@/components/Text';
import { useProfile } from '@/hooks/profile';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';

export function Identity({ email }: { email: string }): ReactElement {
  const navigation = useNavigation();
  const name = useProfile().data?.displayName;
  const [initial = ''] = name ?? email;

  return (
    <View style={layout.row}>
      <View aria-hidden style={[layout.centre, styles.avatar]}>
        <Text variant="title" color={colors.gold}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <View style={layout.fill}>
        <Heading variant="title" numberOfLines={2}>
          {name ?? t('profile.hello')}
        </Heading>
        {/* The zero-width space lets a long address wrap at the @. */}
        <Caption numberOfLines={2}>{email.replace('@', '\u200b@')}</Caption>
      </View>
      <IconButton
        icon="create-outline"
        label={t('profile.edit')}
        onPress={() => navigation.navigate('Account')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 62,
    height: 62,
    borderRadius: 31,
    borderWidth: 3,
    borderColor: colors.gold,
    backgroundColor: colors.smoke,
  },
});
