import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../components/Icon';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { useAppSelector } from '../store';
import { audienceOf } from './audience';
import { routes, routesFor, TABS } from './routes';
import { screensOf, Stack } from './screens';
import { TabBar, useTabBarOptions } from './TabBar';
import type { Audience, TabName } from './types';

const Tabs = createBottomTabNavigator();

const ICONS: Record<TabName, [active: IconName, resting: IconName]> = {
  Home: ['home-variant', 'home-variant-outline'],
  Explore: ['compass', 'compass-outline'],
  Support: ['heart', 'heart-outline'],
  Team: ['account-group', 'account-group-outline'],
  Profile: ['account-circle', 'account-circle-outline'],
  Inbox: ['message-text', 'message-text-outline'],
  Agenda: ['calendar-month', 'calendar-month-outline'],
  Availability: ['clock', 'clock-outline'],
};

function TabStack({ tab, audience }: { tab: TabName; audience: Audience }): ReactNode {
  const inner = routesFor(audience).filter((name) => ![undefined, name].includes(routes[name].tab));
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {screensOf([tab, ...inner])}
    </Stack.Navigator>
  );
}

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const audience = useAppSelector(audienceOf);
  const unread = useUnreadCount();
  const options = useTabBarOptions();
  return (
    <Tabs.Navigator
      tabBar={(bar) => <TabBar {...bar} />}
      screenOptions={{ headerShown: false, ...options }}
      // A slow tap counts as a long press, which would otherwise do nothing.
      screenListeners={({ navigation, route }) => ({
        tabLongPress: () => navigation.navigate(route.name),
      })}
    >
      {TABS[audience]?.map((tab) => (
        <Tabs.Screen
          key={tab}
          name={`${tab}Tab`}
          options={{
            title: t(`tabs.${tab}`),
            ...((tab === 'Support' || tab === 'Inbox') &&
              unread > 0 && {
                tabBarBadge: unread,
                tabBarAccessibilityLabel: t('unread', { tab: t(`tabs.${tab}`), unread }),
              }),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={ICONS[tab][focused ? 0 : 1]}
                size={26}
                color={focused ? 'brand' : 'secondary'}
              />
            ),
          }}
        >
          {() => <TabStack tab={tab} audience={audience} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
