import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';

import { keepSessionFresh } from './api/auth';
import { fetchAdvertisedCodes } from './api/catalogue';

const PROBE_INTERVAL_MS = 3000;

let probe: Promise<unknown> | null = null;

/** Makes the cheapest call there is. Any answer puts the app back online. */
export function probeConnection(): Promise<unknown> {
  probe ??= fetchAdvertisedCodes()
    .catch(() => undefined)
    .finally(() => (probe = null));
  return probe;
}

/** Follows the network and the foreground, and keeps knocking while nothing answers. */
export function watchConnection(): () => void {
  const timer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void probeConnection();
  }, PROBE_INTERVAL_MS);

  // A network that is up proves nothing, so only its loss is taken on trust.
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else if (!onlineManager.isOnline()) void probeConnection();
  });

  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (Platform.OS !== 'web') void keepSessionFresh(state === 'active');
  });

  return () => {
    clearInterval(timer);
    network.remove();
    appState.remove();
  };
}
