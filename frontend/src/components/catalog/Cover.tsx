import type { Session, Theme } from '@respite/core/catalog/entities';
import type { Category } from '@respite/core/catalog/vocabulary';
import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gradient } from '../../device/Gradient';
import { Picture } from '../../device/Picture';
import { useCatalog } from '../../services/catalog';
import { alpha, covers, makeStyles, radius } from '../../theme';
import { Icon } from '../Icon';
import { CATEGORY_ICONS } from './wording';

const PAIR_OF: Record<Category, number> = {
  yoga: 0,
  sleep: 0,
  meditation: 5,
  development: 3,
  fitness: 4,
};

interface Props {
  /** A session, a program, a yoga theme, or only a category. */
  item: Theme | (Pick<Session, 'category'> & Partial<Pick<Session, 'topic' | 'coverUrl'>>);
  /** Of the icon shown when there is no picture. */
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** A picture on its theme's or category's gradient. Children lie over it, as badges. */
export function Cover({
  item,
  iconSize = 28,
  style,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const themes = useCatalog().data?.themes ?? [];
  const category = 'category' in item ? item.category : 'yoga';
  const place = themes.findIndex(({ topic }) => category === 'yoga' && topic === item.topic);
  const pair = covers[place < 0 ? PAIR_OF[category] : place % covers.length] ?? covers[0];
  const uri = item.coverUrl ?? themes[place]?.coverUrl;
  // A JPEG is a photograph, which fills the frame. A drawing is shown whole.
  const photo = uri?.includes('.jpg?');
  return (
    <Gradient colors={pair} style={[styles.cover, style]}>
      {uri ? (
        <Picture
          uri={uri}
          fit={photo ? 'cover' : 'contain'}
          style={photo ? StyleSheet.absoluteFill : styles.drawing}
        />
      ) : (
        <View style={styles.disc}>
          <Icon name={CATEGORY_ICONS[category]} size={iconSize} color="ink" />
        </View>
      )}
      {children}
    </Gradient>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
  },
  drawing: { width: '94%', height: '94%' },
  disc: {
    height: '78%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: alpha(colors.white, 0.45),
  },
}));
