import Glyph, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName, type Tone } from '../theme';

/** Write a name out in full: the browser build keeps only the glyphs that it finds quoted. */
export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: what it means belongs in the text or label of the control around it. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  return <Glyph name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}

interface TileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

/** An icon on a tinted tile or disc. */
export function IconTile({ name, tone = 'brand', size = 40, round }: TileProps): ReactNode {
  const backgroundColor = useTheme().tints[tone];
  const borderRadius = size * (round ? 0.5 : 0.3);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}
