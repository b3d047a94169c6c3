import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { layout } from '@/components/layout';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useHardwareBack } from '@/hooks/backNavigation';
import { useSettled } from '@/hooks/clock';
import { useGutter } from '@/hooks/layout';
import { useTypedSuggestions } from '@/hooks/places';
import { explain } from '@/lib/explain';
import { t } from '@/lib/i18n';
import { colors, radii } from '@/lib/theme';
import { chooseAddress } from '@/stores/address';
import type { Address } from '@domain/address';
import { MAX_ADDRESS_QUERY_LENGTH, type Suggestion } from '@domain/suggestions';

import { DoorFields } from './DoorFields';
import { splitApartment } from './line';
import { PickerHeader } from './PickerHeader';
import { PinMap } from './PinMap';
import { PinSummary } from './PinSummary';
import { SignInRow } from './SignInRow';
import { StartingPoints } from './StartingPoints';
import { StreetFields } from './StreetFields';
import { Suggestions } from './Suggestions';
import { useAddressForm } from './useAddressForm';
import { usePicker } from './usePicker';

interface Props {
  edited?: Address;
  /** Left out on first launch, when there is nowhere to go back to. */
  onDone?: () => void;
}

export function AddressPicker({ edited, onDone }: Props): ReactElement {
  const picker = usePicker(edited);
  const { draft, dispatch, pinCity, hasMap } = picker;
  const { form, ready, saving, submit } = useAddressForm(picker, edited, onDone);
  const paddingHorizontal = useGutter();
  const searchField = useRef<TextInput>(null);
  useHardwareBack(draft.searching, () => dispatch({ type: 'typed', query: '' }));

  const query = draft.searching ? draft.query.trim() : '';
  const settledQuery = useSettled(query);
  const search = useTypedSuggestions(settledQuery, pinCity ?? draft.city);
  const answered = settledQuery === query && !search.isPlaceholderData;

  function pick(suggestion: Suggestion | undefined): void {
    if (!suggestion) return;
    dispatch({ type: 'picked', suggestion });
    if (search.data?.apartment) form.setValue('apartment', search.data.apartment);
    if (suggestion.kind === 'street') searchField.current?.focus();
    else searchField.current?.blur();
  }

  function keepAsTyped(): void {
    const { line, apartment } = splitApartment(draft.query);
    dispatch({ type: 'keptAsTyped', line });
    if (apartment) form.setValue('apartment', apartment);
    if (hasMap) searchField.current?.blur();
  }

  function choose(address: Address): void {
    chooseAddress(address);
    onDone?.();
  }

  return (
    <Screen animated={onDone !== undefined}>
      <View style={[styles.top, { paddingHorizontal }]}>
        <PickerHeader
          city={pinCity ?? draft.city}
          canGoBack={Boolean(onDone)}
          onSwitch={(city) => dispatch({ type: 'switchedCity', city })}
        />
        <SearchField
          ref={searchField}
          label={t(draft.words && !draft.pin ? 'address.searchArea' : 'address.search')}
          value={draft.query}
          maxLength={MAX_ADDRESS_QUERY_LENGTH}
          blurOnSubmit={false}
          onChangeText={(text) => dispatch({ type: 'typed', query: text })}
          onSubmitEditing={() => answered && pick(search.data?.suggestions[0])}
        />
      </View>
      <View style={styles.stage}>
        {hasMap && <PinMap picker={picker} editedId={edited?.id} onChoose={choose} />}
        <View
          style={[
            styles.panel,
            hasMap ? styles.overMap : layout.fill,
            draft.searching && styles.covering,
          ]}
        >
          <Page
            inset={hasMap && !draft.searching}
            style={styles.content}
            footer={
              <>
                {saving.error && <Callout tone="danger" text={explain(saving.error)} />}
                <Button
                  label={t('address.save')}
                  disabled={!ready}
                  busy={saving.isPending}
                  onPress={submit}
                />
              </>
            }
          >
            {draft.searching && (
              <Suggestions
                search={search}
                answered={answered}
                hasMap={hasMap}
                onPick={pick}
                onKeepAsTyped={keepAsTyped}
              />
            )}
            {!draft.searching && !draft.pin && <StartingPoints picker={picker} onChoose={choose} />}
            {!draft.searching && draft.pin && (
              <>
                <PinSummary picker={picker} pin={draft.pin} />
                {draft.pin.origin === 'device' && <SignInRow />}
                {pinCity && draft.pin.origin !== 'suggestion' && (
                  <StreetFields picker={picker} city={pinCity} />
                )}
                {pinCity && <DoorFields control={form.control} />}
              </>
            )}
          </Page>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: 10, paddingBottom: 12 },
  stage: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.charcoal,
  },
  overMap: { maxHeight: '72%', marginTop: -radii.sheet },
  covering: { position: 'absolute', inset: 0, maxHeight: '100%', marginTop: 0 },
  content: { gap: 10, paddingTop: 18 },
});
