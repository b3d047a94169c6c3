import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { settings } from '@/lib/settings';

import type { CityMapProps } from './contract';
import { PhoneMap } from './phone/PhoneMap';

export function PlatformMap(props: CityMapProps): ReactNode {
  // Android has only Google's map, and mounting that without a key crashes the app.
  const [available, setAvailable] = useState(settings.hasGoogleMapsKey || Platform.OS === 'ios');
  const reportUnavailable = useEffectEvent(() => props.onUnavailable());

  useEffect(() => {
    if (!available) reportUnavailable();
  }, [available]);

  return available && <PhoneMap {...props} onUnavailable={() => setAvailable(false)} />;
}
