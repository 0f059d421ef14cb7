import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, makeStyles, radius, space, type Tone } from '../theme';
import { IconButton } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { ToastHost } from './toast';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Centres the title under a tinted disc, for a question or an explanation. */
  icon?: IconName;
  tone?: Tone;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({
  visible,
  onClose,
  title,
  icon,
  tone,
  footer,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.xxl }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          entering={SlideInDown.duration(250)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottom + space.lg }]}
        >
          <View style={styles.handle} />
          {!icon && (
            <Row style={styles.header}>
              <Text variant="title" heading={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} color="secondary" onPress={onClose} />
            </Row>
          )}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {icon && (
              <Column align="center" gap="lg" style={styles.emblem}>
                <IconTile name={icon} tone={tone} size={64} round />
                <Text variant="title" heading={2} center>
                  {title}
                </Text>
              </Column>
            )}
            {children}
          </ScrollView>
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* A phone draws a modal in a window of its own, over the app's toast. */}
      {Platform.OS !== 'web' && <ToastHost />}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: layout.maxWidth,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    borderRadius: 2,
    marginTop: 10,
    marginBottom: space.xs,
    alignSelf: 'center',
    backgroundColor: colors.border,
  },
  header: { paddingLeft: space.xl, paddingRight: space.sm },
  title: { flex: 1 },
  emblem: { marginTop: space.sm },
  content: {
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  footer: { paddingHorizontal: space.xl, paddingTop: space.sm },
}));
