import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

// Drawn far wider than any cover, so that it always scales with the height, as the picture does.
const VIEW_BOX = '-600 -100 1200 200';
const HALOS = [108, 136, 172];
const HILLS = [
  'M-600 20Q-480 -20 -360 30T-170 22T0 70T190 8T400 30T600 10V100H-600z',
  'M-600 70Q-450 30 -300 62T-110 70T80 76T260 52T600 70V100H-600z',
];
const CLOUD = 'M0 0h54a10 10 0 0 0 -9 -15a16 16 0 0 0 -30 -3a11 11 0 0 0 -15 9a5 5 0 0 0 0 9z';
const CLOUDS = ['translate(-178 -44)', 'translate(122 -62) scale(0.7)', 'translate(240 -30)'];
const STARS = Array.from({ length: 60 }, (_, at) => ({
  cx: ((at * 137) % 700) - 350,
  cy: ((at * 53) % 120) - 94,
  r: 0.7 + (at % 3) * 0.5,
}));

interface Props {
  night: boolean;
  /** Neighbours get different landscapes. */
  variant: number;
}

/** Hills under clouds or stars, behind a cover's picture. They take the colour of its gradient. */
export function Scenery({ night, variant }: Props): ReactNode {
  const { colors, dark } = useTheme();
  const light = night || dark ? 0.5 : 1;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        <G fill={colors.white} transform={`scale(${variant % 2 ? -1 : 1} 1)`}>
          {HALOS.map((r) => (
            <Circle key={r} r={r} opacity={0.09 * light} />
          ))}
          {night
            ? STARS.map((star) => <Circle key={star.cx} {...star} opacity={0.7} />)
            : CLOUDS.map((place) => (
                <Path key={place} d={CLOUD} transform={place} opacity={0.5 * light} />
              ))}
          {HILLS.map((d) => (
            <Path key={d} d={d} fill={colors.dusk} opacity={night || dark ? 0.4 : 0.16} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
