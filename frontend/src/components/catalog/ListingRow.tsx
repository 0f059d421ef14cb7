import type { Program, Session } from '@respite/core/catalog/entities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Cover } from './Cover';

export interface ListingRowProps {
  onPress: () => void;
  /** A few words above the title, such as why it is suggested. */
  overline?: string;
  /** 'shown-beside' names it as completed, and leaves the tick to the caller. */
  done?: boolean | 'shown-beside';
  /** Draws the eye to it among others. */
  accent?: boolean;
  /** A control of its own, at the end of the row. */
  right?: ReactNode;
}

export function ListingRow({
  item,
  facts,
  onPress,
  overline,
  done,
  accent,
  right,
}: ListingRowProps & { item: Session | Program; facts: string }): ReactNode {
  const { t } = useTranslation('catalog');
  const styles = useStyles();
  const name = [overline, item.title, facts, done && t('completed')].filter(Boolean).join(', ');
  return (
    <Card tone={accent ? 'brand' : undefined} style={styles.card}>
      <Touchable aria-label={name} onPress={onPress} style={styles.body}>
        <Cover item={item} style={styles.cover} />
        <Column gap="none" grow>
          {overline ? (
            <Text variant="micro" color="brand" numberOfLines={2}>
              {overline}
            </Text>
          ) : null}
          <Text variant="label" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {facts}
          </Text>
        </Column>
        {done === true && <Icon name="check-circle" color="success" />}
      </Touchable>
      {right ? <View style={styles.right}>{right}</View> : null}
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 10,
    paddingRight: space.md,
    borderRadius: radius.card,
  },
  cover: { width: 84, height: 63 },
  right: { paddingRight: space.md },
}));
