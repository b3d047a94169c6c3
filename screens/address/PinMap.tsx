import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { CityMap } from '@/components/map/CityMap';
import { useSavedAddresses } from '@/hooks/addresses';
import { useZones } from '@/hooks/places';
import { t } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import { colors, glow, radii } from '@/lib/theme';
import type { Address } from '@domain/address';

import type { Picker } from './usePicker';

const HEAD = 42;
const STEM = 16;

interface Props {
  picker: Picker;
  editedId: string | undefined;
  onChoose: (address: Address) => void;
}

/** The map, which moves under a pin fixed at its centre. */
export function PinMap({ picker, editedId, onChoose }: Props): ReactElement {
  const { draft, dispatch, pinCity } = picker;
  const color = pinCity === null && !draft.dragging ? colors.danger : colors.gold;
  const markers = useSavedAddresses()
    .filter(({ id }) => id !== editedId)
    .map((address) => ({
      id: address.id,
      kind: address.label,
      point: address,
      label: placeName(address.line),
      onPress: editedId ? undefined : () => onChoose(address),
    }));

  return (
    <View style={layout.fill}>
      <CityMap
        label={t('address.map')}
        camera={draft.camera}
        zones={useZones().data}
        markers={markers}
        onDragStart={() => {
          Keyboard.dismiss();
          dispatch({ type: 'dragStarted' });
        }}
        onDragEnd={(point) => dispatch({ type: 'dragEnded', point })}
        onUnavailable={picker.loseMap}
      />
      <View style={[StyleSheet.absoluteFill, layout.centre, styles.overlay]}>
        <View style={styles.shadow} />
        <View style={[styles.pin, draft.dragging && styles.lifted]}>
          <View
            style={[layout.centre, styles.head, { backgroundColor: color, boxShadow: glow(color) }]}
          >
            <Icon name={color === colors.gold ? 'home' : 'close'} size={19} color={colors.ink} />
          </View>
          <View style={styles.stem} />
        </View>
      </View>
      <IconButton
        icon="locate"
        label={t('address.locate')}
        color={colors.gold}
        onPress={picker.locate}
        style={styles.locate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  // The margin puts the stem's tip, not the head, on the map's centre.
  pin: { alignItems: 'center', marginBottom: HEAD + STEM },
  lifted: { transform: [{ translateY: -10 }] },
  head: {
    width: HEAD,
    height: HEAD,
    borderRadius: HEAD / 2,
    borderWidth: 3,
    borderColor: colors.text,
  },
  stem: { width: 3, height: STEM, borderRadius: 2, backgroundColor: colors.text },
  shadow: {
    position: 'absolute',
    width: 12,
    height: 6,
    borderRadius: 6,
    backgroundColor: colors.scrim,
  },
  locate: {
    position: 'absolute',
    right: 16,
    bottom: radii.sheet + 14,
    backgroundColor: colors.ink,
  },
});
