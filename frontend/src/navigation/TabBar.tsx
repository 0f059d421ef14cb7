import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from '../components/player/MiniPlayer';
import { Text } from '../components/Text';
import { useDesk } from '../hooks/useDesk';
import { makeStyles, space, typography, useTheme } from '../theme';

const BAR_HEIGHT = 60;
const SIDE_WIDTH = 288;

/** Under the screen on a phone, and beside it on a desk. */
export function TabBar(bar: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const desk = useDesk();
  return (
    <View role="navigation" aria-label={t('sections')} style={desk && styles.side}>
      {desk ? (
        <Text variant="figure" color="brand" style={styles.wordmark}>
          {t('appName')}
        </Text>
      ) : (
        <MiniPlayer />
      )}
      <BottomTabBar {...bar} />
      {desk && <MiniPlayer />}
    </View>
  );
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors, tints, shadows } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const shared = {
    tabBarActiveTintColor: colors.brand,
    tabBarInactiveTintColor: colors.secondary,
    tabBarBadgeStyle: {
      ...typography.micro,
      backgroundColor: colors.brand,
      color: colors.onBrand,
      top: -5,
      end: -8,
      boxShadow: `0 0 0 2px ${colors.card}`,
    },
  };
  return useDesk()
    ? {
        ...shared,
        tabBarPosition: 'left',
        tabBarLabelPosition: 'beside-icon',
        tabBarActiveBackgroundColor: tints.brand,
        tabBarLabelStyle: typography.label,
        tabBarItemStyle: { marginBottom: space.xs },
        tabBarIconStyle: { marginVertical: 3, marginLeft: space.xs },
        tabBarStyle: { flex: 1, minWidth: 0, borderRightWidth: 0 },
      }
    : {
        ...shared,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        // Five words cannot grow side by side. iOS shows a held tab large, in the middle.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.micro,
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingTop: 2,
          borderTopWidth: 0,
          elevation: 0,
          boxShadow: shadows.bar,
        },
      };
}

const useStyles = makeStyles(({ colors }) => ({
  side: {
    width: SIDE_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wordmark: { paddingHorizontal: 26, paddingTop: space.xxxl, paddingBottom: space.xs },
}));
