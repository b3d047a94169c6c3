import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { useOpenOrders } from '@/hooks/orders';
import { t } from '@/lib/i18n';
import type { TabParams } from '@/lib/routes';
import { colors, tint } from '@/lib/theme';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { useLanguage } from '@/stores/language';

import { screens } from './screens';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS = { Home: 'home', Orders: 'receipt', Profile: 'person' } as const;
const BAR_HEIGHT = 60;

/** A separate component, so that a focus change does not re-render the tab navigator. */
function OpenOrdersPolling(): null {
  useOpenOrders({ polling: useIsFocused() });
  return null;
}

export function Tabs(): ReactElement {
  const language = useLanguage();
  const { bottom } = useSafeAreaInsets();
  const openCount = useOpenOrders().data?.length;

  return (
    <>
      <OpenOrdersPolling />
      <Tab.Navigator
        // The language is switched in Profile, so only these screens are there to redraw.
        screenLayout={({ children }) => <Fragment key={language}>{children}</Fragment>}
        screenOptions={({ route: { name } }) => ({
          headerShown: false,
          title: t(`common.tab.${name}`),
          tabBarAccessibilityLabel: t(`common.tab.${name}`),
          tabBarActiveTintColor: colors.gold,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarBadgeStyle: styles.badge,
          tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
          tabBarIcon: ({ focused, color }) => (
            <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
          ),
        })}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen
          name="Orders"
          component={screens.Orders}
          options={{ tabBarBadge: openCount || undefined }}
        />
        <Tab.Screen name="Profile" component={screens.Profile} />
      </Tab.Navigator>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2, backgroundColor: colors.charcoal, borderTopColor: tint(colors.gold, 0.18) },
  label: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '700' },
  badge: { fontFamily: 'System', fontSize: 12, backgroundColor: colors.badge, color: colors.text },
});
