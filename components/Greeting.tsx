import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cutouts } from '@/assets/pictures';
import { colors } from '@/lib/theme';

import { Cutout } from './Cutout';
import { Heading, Text } from './Text';

interface Props {
  picture: keyof typeof cutouts;
  title: string;
  message: string;
}

/** Opens a form with a picture and what the form is for. */
export function Greeting({ picture, title, message }: Props): ReactElement {
  return (
    <View style={styles.greeting}>
      <Cutout source={cutouts[picture]} size={104} />
      <Heading variant="title" centred style={styles.title}>
        {title}
      </Heading>
      <Text color={colors.muted} centred style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: 6, paddingVertical: 12 },
  title: { marginTop: 6 },
  message: { maxWidth: '100%' },
});
