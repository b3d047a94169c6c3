import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';

import { Recovery } from '@/components/Recovery';
import { useAnnouncement } from '@/hooks/announcement';
import { useOnline } from '@/hooks/online';
import { usePendingOrderLookup } from '@/hooks/placement';
import { useSessionSync } from '@/hooks/session';
import { useStatusNotices } from '@/hooks/statusNotices';
import { watchConnection } from '@/lib/connection';
import { t } from '@/lib/i18n';
import type { ScreenProps, StackParams } from '@/lib/routes';
import { colors } from '@/lib/theme';
import { useAddressChoice } from '@/stores/address';
import { useCustomer } from '@/stores/session';

import { links } from './links';
import { forCustomers, preloadScreens, screens } from './screens';
import { getStackOptions } from './stackOptions';
import { Tabs } from './Tabs';

/** Lets the first screen finish drawing before more code is fetched. */
const PRELOAD_DELAY_MS = 600;

const Stack = createNativeStackNavigator<StackParams>();

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.gold, background: colors.ink },
};

const Checkout = forCustomers(screens.Checkout);
const Order = forCustomers(screens.Order);
const Points = forCustomers(screens.Points);
const Account = forCustomers(screens.Account);
const Feedback = forCustomers(screens.Feedback);

function Root(): ReactElement {
  return useAddressChoice(({ chosen }) => chosen !== null) ? <Tabs /> : <screens.FirstAddress />;
}

function SignInAndReturn({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const signedIn = useCustomer() !== null;
  useEffect(() => {
    if (signedIn) navigation.goBack();
  }, [signedIn, navigation]);
  return <screens.SignIn />;
}

/** The work that goes on whichever screen is showing. */
function Background(): null {
  const online = useOnline();
  useAnnouncement(online ? null : t('trouble.offline'));
  useSessionSync();
  usePendingOrderLookup();
  useStatusNotices();
  useEffect(() => watchConnection(), []);
  useEffect(() => {
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [online]);
  return null;
}

export function Navigation(): ReactElement {
  return (
    <NavigationContainer
      theme={theme}
      linking={links}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        screenOptions={({ navigation }) => getStackOptions(navigation.isFocused())}
        screenLayout={({ children, navigation }) => (
          <Recovery onLeave={() => navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] })}>
            {children}
          </Recovery>
        )}
      >
        <Stack.Screen name="Tabs" component={Root} />
        <Stack.Screen name="Address" component={screens.Address} />
        <Stack.Screen name="Addresses" component={screens.Addresses} />
        <Stack.Screen name="Menu" component={screens.Menu} />
        <Stack.Screen name="Cart" component={screens.Cart} />
        <Stack.Screen name="SignIn" component={SignInAndReturn} />
        <Stack.Screen name="Checkout" component={Checkout} />
        <Stack.Screen name="Order" component={Order} />
        <Stack.Screen name="Points" component={Points} />
        <Stack.Screen name="Account" component={Account} />
        <Stack.Screen name="Feedback" component={Feedback} />
      </Stack.Navigator>
      <Background />
    </NavigationContainer>
  );
}
