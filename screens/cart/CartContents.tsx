import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AlertCaption } from '@/components/AlertCaption';
import { BillRow } from '@/components/Bill';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { DeliveryGoal } from '@/components/DeliveryGoal';
import { useDishSheet } from '@/components/dish/useDishSheet';
import { DishTile } from '@/components/DishTile';
import { layout } from '@/components/layout';
import { LinkRow } from '@/components/LinkRow';
import { Page } from '@/components/Page';
import { Shelf } from '@/components/Shelf';
import { Heading } from '@/components/Text';
import { useNow } from '@/hooks/clock';
import { refreshMenu, useMenu } from '@/hooks/menu';
import { explainRefusal } from '@/lib/explain';
import { t } from '@/lib/i18n';
import { unreviewed } from '@/lib/unreviewed';
import { etaOf, nameOf } from '@/lib/wording';
import { useChosenAddress } from '@/stores/address';
import type { Venue } from '@domain/catalogue';
import { type Line, lineKey, orderable, reviewLines } from '@domain/lines';
import { minimumRefusal, venueRefusal } from '@domain/quote';
import { missingForFreeDelivery, totalsOf } from '@domain/totals';

import { CartLine } from './CartLine';
import { gapClosers } from './gapClosers';

export function CartContents({
  storedVenue,
  storedLines,
}: {
  storedVenue: Venue;
  storedLines: Line[];
}): ReactElement {
  const navigation = useNavigation();
  const address = useChosenAddress();
  const now = useNow();
  const { data: menu } = useMenu(storedVenue.id);
  useFocusEffect(useCallback(() => void refreshMenu(storedVenue.id), [storedVenue.id]));

  const venue = menu?.venue ?? storedVenue;
  const items = menu?.items ?? [];
  const { actions, sheet } = useDishSheet(venue);
  const lines = menu === undefined ? storedLines.map(unreviewed) : reviewLines(storedLines, items);
  const { subtotal, deliveryFee, total } = totalsOf(orderable(lines));
  const closers = gapClosers(
    items,
    lines,
    subtotal < venue.minOrder ? venue.minOrder - subtotal : missingForFreeDelivery(subtotal),
  );

  const refusal = (address && venueRefusal(venue, address, now)) ?? minimumRefusal(venue, subtotal);
  const obstacle =
    orderable(lines).length === 0 ? t('cart.nothingAvailable') : refusal && explainRefusal(refusal);

  const footer = (
    <>
      <BillRow name="subtotal" amount={subtotal} />
      <BillRow name="delivery" amount={deliveryFee} />
      {refusal?.code === 'out_of_reach' ? (
        <Callout
          tone="warning"
          text={explainRefusal(refusal)}
          action={{ label: t('address.change'), onPress: () => navigation.navigate('Address') }}
        />
      ) : (
        obstacle && <AlertCaption centred>{obstacle}</AlertCaption>
      )}
      <Button
        label={t('cart.checkout')}
        amount={total}
        disabled={obstacle !== null}
        onPress={() => navigation.navigate('Checkout')}
      />
    </>
  );

  return (
    <>
      {/* Outside the ScrollView, so that Android's scrolling cannot cancel a swipe. */}
      <GestureHandlerRootView style={layout.fill}>
        <Page footer={footer} style={styles.page}>
          <LinkRow
            icon="storefront-outline"
            title={nameOf(venue)}
            value={etaOf(venue)}
            onPress={() => navigation.navigate('Menu', { venueId: venue.id }, { pop: true })}
          />
          <View style={[layout.stack, styles.lines]}>
            {lines.map((line) => (
              <CartLine key={lineKey(line)} line={line} />
            ))}
          </View>
          <DeliveryGoal subtotal={subtotal} minOrder={venue.minOrder} />
          {closers.items.length > 0 && (
            <>
              <Heading>{t(closers.enough ? 'cart.getsYouThere' : 'cart.getsYouCloser')}</Heading>
              <Shelf>
                {closers.items.map((item) => (
                  <DishTile
                    key={item.id}
                    item={item}
                    icon="add"
                    label={t('cart.addOne', { name: nameOf(item) })}
                    onPress={() => actions.add(item)}
                  />
                ))}
              </Shelf>
            </>
          )}
        </Page>
      </GestureHandlerRootView>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ page: { paddingTop: 0 }, lines: { marginTop: -8 } });
