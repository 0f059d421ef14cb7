import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, space } from '../theme';
import { Button } from './Button';
import { Emblem, type EmblemProps } from './Emblem';
import type { IconName } from './Icon';
import { Column } from './Stack';

interface Props extends EmblemProps {
  icon: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function EmptyState({ action, ...emblem }: Props): ReactNode {
  return (
    <Column justify="center" gap="xl" style={styles.empty}>
      <Emblem {...emblem} />
      {action && <Button compact {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: '100%',
    maxWidth: layout.formWidth,
    alignSelf: 'center',
    paddingVertical: space.xxxl,
    paddingHorizontal: space.lg,
  },
  action: { alignSelf: 'center', paddingHorizontal: space.xxl },
});
