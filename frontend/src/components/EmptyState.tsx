import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../theme';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function EmptyState({ icon, title, message, tone, action }: Props): ReactNode {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.empty}>
      <IconTile name={icon} tone={tone} size={80} round />
      <Column gap="xs" style={styles.words}>
        <Text variant="h3" center>
          {title}
        </Text>
        {message ? (
          <Text color="secondary" center>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button compact {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingVertical: space.xxxl, paddingHorizontal: space.lg },
  words: { maxWidth: 340 },
  action: { paddingHorizontal: space.xxl },
});
