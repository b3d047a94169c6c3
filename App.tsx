import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/Backdrop';
import { DialogHost } from '@/components/DialogHost';
import { preloadIconFont } from '@/components/Icon';
import { NoticeHost } from '@/components/NoticeHost';
import { Recovery } from '@/components/Recovery';
import { queryClient } from '@/lib/queryClient';
import { faultySettings } from '@/lib/settings';
import { Navigation } from '@/navigation/Navigation';
import { MissingSettings } from '@/screens/MissingSettings';
import { restoreDevice } from '@/stores/device';

function Kalach(): ReactElement {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    preloadIconFont();
    void restoreDevice().then(() => setRestored(true));
  }, []);

  if (faultySettings.length > 0) return <MissingSettings names={faultySettings} />;
  return restored ? <Navigation /> : <Backdrop />;
}

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="light" />
        <Recovery>
          <Kalach />
          <DialogHost />
          <NoticeHost />
        </Recovery>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
