import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';
import { settings } from '@/lib/settings';

import { Button } from './Button';
import { layout } from './layout';

// A tablet cannot dial, but its owner can still read the number.
const open = (url: string, shown: string): Promise<void> =>
  Linking.openURL(url).catch(() => showNotice(shown));

/** The support phone and the privacy policy, where the operator has set them. */
export function SupportLinks(): ReactElement | null {
  const { supportPhone, privacyPolicyUrl } = settings;
  if (!supportPhone && !privacyPolicyUrl) return null;
  return (
    <View style={[layout.wrap, styles.links]}>
      {supportPhone && (
        <Button
          kind="link"
          label={t('common.callSupport')}
          onPress={() => open(`tel:${supportPhone.replace(/[^+\d]/g, '')}`, supportPhone)}
        />
      )}
      {privacyPolicyUrl && (
        <Button
          kind="link"
          label={t('common.privacyPolicy')}
          onPress={() => open(privacyPolicyUrl, privacyPolicyUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', columnGap: 24, rowGap: 0 } });
