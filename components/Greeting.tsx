import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cutouts } from '@/assets/pictures';
import { colors } from '@/lib/theme';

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
      <Image source={cutouts[picture]} alt="" style={styles.picture} />
      <Heading variant="title" centred>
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
  picture: { width: 104, height: 104, marginBottom: 6 },
  message: { maxWidth: '100%' },
});
