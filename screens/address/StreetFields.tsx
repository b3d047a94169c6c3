import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { layout } from '@/components/layout';
import { Shelf } from '@/components/Shelf';
import { useSettled } from '@/hooks/clock';
import { useTypedSuggestions } from '@/hooks/places';
import { t } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import type { City } from '@domain/geo';

import type { Picker } from './usePicker';

/** Names a pin: a nearby or matching street in one tap, or any street typed, and then the house. */
export function StreetFields({ picker, city }: { picker: Picker; city: City }): ReactElement {
  const { words, nearbyStreets, dispatch } = picker;
  const houseField = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const isTyped = typed !== '' && typed === words.street;

  const { data } = useTypedSuggestions(useSettled(isTyped ? typed.trim() : ''), city);
  const matches = (data?.suggestions ?? [])
    .filter((match) => isTyped && match.kind === 'street' && match.city === city)
    .map(({ street }) => street);
  const offered = words.street === '' ? nearbyStreets : [...new Set(matches)];

  function takeListed(street: string): void {
    setTyped('');
    dispatch({ type: 'worded', words: { ...words, street } });
    houseField.current?.focus();
  }

  return (
    <>
      <View style={styles.row}>
        <Field
          label={t('address.street')}
          value={isTyped ? typed : placeName(words.street)}
          maxLength={160}
          autoCorrect={false}
          returnKeyType="next"
          onChangeText={(street) => {
            setTyped(street);
            dispatch({ type: 'worded', words: { ...words, street } });
          }}
          onSubmitEditing={() => houseField.current?.focus()}
          style={styles.street}
        />
        <Field
          ref={houseField}
          label={t('address.house')}
          value={words.house}
          maxLength={30}
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          onChangeText={(house) => dispatch({ type: 'worded', words: { ...words, house } })}
          style={layout.fill}
        />
      </View>
      {offered.length > 0 && (
        <Shelf>
          {offered.map((street) => (
            <Chip
              key={street}
              icon="trail-sign-outline"
              label={placeName(street)}
              onPress={() => takeListed(street)}
            />
          ))}
        </Shelf>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  street: { flexGrow: 2, flexShrink: 1, flexBasis: 8 },
});
