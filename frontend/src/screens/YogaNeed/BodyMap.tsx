import { type Area, AREAS } from '@respite/core/catalog/vocabulary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { radius, space, useTheme } from '../../theme';

/** The right half of a figure seen from behind. The left half is its mirror image. */
const HALF =
  'M-.5 28H4.5V34C6 39 14 39 19 42C24 45 25 52 26 60C27 68 30 74 32 82L35 96C39 101 39 108 36 110' +
  'C32 110 30 104 30 98L24 83C21 76 19 68 17 60C16 68 13 74 13 81C14 89 19 95 19 106' +
  'C19 118 16 128 15 137C16 147 14 158 11 170C15 174 15 177 11 177H6C4 176 5 173 5 170' +
  'C5 158 3 148 4 137C3 128 2 120 1 111H-.5z';

const SPOTS: Record<Area, [x: number, y: number][]> = {
  neck: [[0, 33]],
  shoulders: [
    [-17, 46],
    [17, 46],
  ],
  'upper-back': [[0, 57]],
  'lower-back': [[0, 83]],
  hips: [
    [-12, 102],
    [12, 102],
  ],
  legs: [
    [-10, 134],
    [10, 134],
  ],
  wrists: [
    [-32, 96],
    [32, 96],
  ],
};

/** Lights up where the member says it is tight. The chips beside it are the controls. */
export function BodyMap({ areas }: { areas: readonly Area[] }): ReactNode {
  const { colors, tints } = useTheme();
  return (
    <View
      aria-hidden
      style={{ padding: space.sm, borderRadius: radius.cover, backgroundColor: tints.brand }}
    >
      <Svg width={88} height={172} viewBox="-46 0 92 180">
        <G fill={colors.brand} opacity={0.3}>
          <Circle cy={6} r={5} />
          <Ellipse cy={20} rx={10} ry={12} />
          <Path d={HALF} />
          <Path d={HALF} transform="scale(-1 1)" />
        </G>
        {AREAS.flatMap((area) =>
          SPOTS[area].map(([cx, cy]) => {
            const tight = areas.includes(area);
            return (
              <G key={`${cx} ${cy}`} fill={tight ? colors.brand : colors.card}>
                {tight && <Circle cx={cx} cy={cy} r={10} opacity={0.3} />}
                <Circle cx={cx} cy={cy} r={tight ? 5 : 2} />
              </G>
            );
          }),
        )}
      </Svg>
    </View>
  );
}
