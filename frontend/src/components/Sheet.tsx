import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { space, type Tone } from '../theme';
import { IconButton } from './Button';
import { Emblem } from './Emblem';
import type { IconName } from './Icon';
import { Scroller } from './Scroller';
import { SheetFrame } from './SheetFrame';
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
  if (!visible) return null;
  const header = icon ? (
    <Column style={styles.emblem}>
      <Emblem icon={icon} tone={tone} title={title} heading={2} />
    </Column>
  ) : (
    <Row style={styles.header}>
      <Text variant="title" heading={2} style={styles.fill}>
        {title}
      </Text>
      <IconButton icon="close" label={t('close')} color="secondary" onPress={onClose} />
    </Row>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A phone draws a modal in a window of its own, outside the app's gestures and toast. */}
      <GestureHandlerRootView style={styles.fill}>
        <SheetFrame header={header} onClose={onClose}>
          <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </SheetFrame>
        {Platform.OS !== 'web' && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingLeft: space.xl, paddingRight: space.sm },
  emblem: { paddingTop: space.lg, paddingHorizontal: space.xl },
  content: {
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  footer: { paddingHorizontal: space.xl, paddingTop: space.sm },
});
