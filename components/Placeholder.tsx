import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cutouts } from '@/assets/pictures';
import { colors } from '@/lib/theme';

import { Button } from './Button';
import { Cutout } from './Cutout';
import { layout } from './layout';
import { Heading, Text } from './Text';

interface Props extends PropsWithChildren {
  picture: keyof typeof cutouts;
  title: string;
  message?: string;
  /** The way on. */
  action?: { label: string; onPress: () => void; busy?: boolean };
}

/** What stands where there is nothing to show: a picture, a sentence and a way on. */
export function Placeholder({ picture, title, message, action, children }: Props): ReactElement {
  return (
    <View style={[layout.centre, styles.placeholder]}>
      <Cutout source={cutouts[picture]} size={144} />
      <Heading variant="title" centred style={styles.title}>
        {title}
      </Heading>
      {message ? (
        <Text color={colors.muted} centred>
          {message}
        </Text>
      ) : null}
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, gap: 10, paddingHorizontal: 24, paddingTop: 16, paddingBottom: 48 },
  title: { marginTop: 8 },
  action: { minWidth: 220, maxWidth: '100%', marginTop: 14 },
});
