import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../navigation/navigate';
import { routes, type RouteName } from '../navigation/routes';
import { space } from '../theme';
import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface HeaderProps {
  /** Without one, the screen brings its own first heading. */
  title?: string;
  subtitle?: string;
  right?: ReactNode;
  /** What the back arrow does; null hides it. A tab's first screen has none. */
  onBack?: (() => void) | null;
}

export function Header({ title, subtitle, right, onBack = goBack }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const name = useRoute().name as RouteName;
  const back = routes[name].tab === name ? null : onBack;
  if (!title && !right && !back) return <View style={styles.none} />;
  return (
    <Row gap="xs" style={styles.header}>
      {back && (
        <IconButton
          icon="arrow-left"
          label={t('back')}
          onPress={() => back()}
          style={styles.back}
        />
      )}
      <Column gap="none" grow>
        {title ? (
          <Text variant={back ? 'title' : 'h1'} heading={1} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: space.lg, paddingVertical: space.md },
  none: { height: space.md },
  back: { marginLeft: -10 },
});
