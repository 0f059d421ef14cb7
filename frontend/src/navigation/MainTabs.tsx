import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { MiniPlayer } from '../components/player/MiniPlayer';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { useAppSelector } from '../store';
import { typography, useTheme } from '../theme';
import { audienceOf } from './audience';
import { routes, routesFor, TABS } from './routes';
import { screensOf, Stack } from './screens';
import type { Audience, TabName } from './types';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 60;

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

const barWithPlayer = (bar: BottomTabBarProps) => (
  <>
    <MiniPlayer />
    <BottomTabBar {...bar} />
  </>
);

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const audience = useAppSelector(audienceOf);
  const unread = useUnreadCount();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      tabBar={audience === 'member' ? barWithPlayer : undefined}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: typography.micro,
        tabBarBadgeStyle: {
          ...typography.micro,
          backgroundColor: colors.error,
          color: colors.onBrand,
        },
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingTop: 2,
          borderTopWidth: 0,
          elevation: 0,
          boxShadow: shadows.bar,
        },
      }}
    >
      {TABS[audience]?.map((tab) => (
        <Tabs.Screen
          key={tab}
          name={`${tab}Tab`}
          options={{
            title: t(`tabs.${tab}`),
            tabBarBadge: (tab === 'Support' || tab === 'Inbox') && unread > 0 ? unread : undefined,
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
