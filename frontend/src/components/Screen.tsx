import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../device/Gradient';
import { useDesk } from '../hooks/useDesk';
import { useOnline } from '../hooks/useOnline';
import { alpha, layout, makeStyles, space, useTheme } from '../theme';
import { Header, type HeaderProps } from './Header';
import { Notice } from './Notice';
import { Scroller } from './Scroller';

interface Props extends HeaderProps {
  /** Stays at the bottom, above the keyboard: the main action, or a composer. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls itself. It then gets no padding either. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Replaces the usual line shown while offline; null shows none. */
  offlineNotice?: string | null;
}

/** For a part that says itself that the device is offline, so that its page need not. */
export const OfflineSaid = createContext<((change: (count: number) => number) => void) | undefined>(
  undefined,
);

/** The page: safe areas, header, scrolling, keyboard and the greatest width. */
export function Screen({
  footer,
  scroll = true,
  onRefresh,
  offlineNotice,
  children,
  ...header
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { page } = useTheme().colors;
  const online = useOnline();
  const desk = useDesk();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const [refreshing, setRefreshing] = useState(false);
  const [offlineSaid, setOfflineSaid] = useState(0);
  const safeArea = {
    paddingTop: insets.top + (desk ? space.lg : 0),
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs && !desk ? 0 : insets.bottom,
  };

  function refresh() {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return (
    <View role="main" style={[styles.page, safeArea]}>
      {/* Android draws edge to edge, so it needs the padding too. */}
      <OfflineSaid value={setOfflineSaid}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.column}>
            <Header {...header} />
            {!online && !offlineSaid && offlineNotice !== null && (
              <View role="status" style={styles.offline}>
                <Notice
                  tone="secondary"
                  icon="cloud-off-outline"
                  message={offlineNotice ?? t('offlineNotice')}
                />
              </View>
            )}
          </View>
          {scroll ? (
            <Scroller
              contentContainerStyle={[styles.column, styles.content]}
              refreshControl={
                onRefresh && (
                  <RefreshControl refreshing={refreshing && online} onRefresh={refresh} />
                )
              }
            >
              {children}
            </Scroller>
          ) : (
            <View style={[styles.column, styles.fill]}>{children}</View>
          )}
          {footer ? (
            <View style={[styles.column, styles.footer]}>
              {scroll && <Gradient vertical colors={[alpha(page, 0), page]} style={styles.fade} />}
              {footer}
            </View>
          ) : null}
        </KeyboardAvoidingView>
      </OfflineSaid>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: layout.maxWidth, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
  fade: {
    position: 'absolute',
    top: -space.lg,
    height: space.lg,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  offline: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
