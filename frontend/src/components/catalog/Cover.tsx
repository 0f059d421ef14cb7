import type { Session, Theme } from '@respite/core/catalog/entities';
import type { Category } from '@respite/core/catalog/vocabulary';
import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gradient } from '../../device/Gradient';
import { Picture } from '../../device/Picture';
import { useCatalog } from '../../services/catalog';
import { alpha, covers, makeStyles, radius } from '../../theme';
import { Icon } from '../Icon';
import { Scenery } from './Scenery';
import { CATEGORY_ICONS } from './wording';

const PAIR_OF: Record<Category, number> = {
  yoga: 0,
  sleep: 0,
  meditation: 5,
  development: 3,
  fitness: 4,
};

const THUMBNAIL_ICON = 28;

interface Props {
  /** A session, a program, a yoga theme, or only a category. */
  item: Theme | (Pick<Session, 'category'> & Partial<Pick<Session, 'topic' | 'coverUrl'>>);
  /** Of the icon shown when there is no picture. A cover with a larger one is a whole scene. */
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** A picture on its theme's or category's gradient. Children lie over it, as badges. */
export function Cover({
  item,
  iconSize = THUMBNAIL_ICON,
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
  const night = category === 'sleep';
  return (
    <Gradient colors={pair} style={[styles.cover, style]}>
      <View style={[StyleSheet.absoluteFill, night ? styles.night : styles.haze]} />
      {!photo && iconSize > THUMBNAIL_ICON && (
        <Scenery night={night} variant={covers.indexOf(pair)} />
      )}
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

const useStyles = makeStyles(({ colors, dark }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
  },
  // The pairs at full strength would glare at somebody in bed.
  haze: { backgroundColor: dark ? alpha(colors.dusk, 0.42) : alpha(colors.white, 0.16) },
  night: { backgroundColor: alpha(colors.black, 0.5) },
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
