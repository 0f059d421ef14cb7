import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { covers, useTheme } from '../../theme';

const STARS = [
  [62, 74, 1.4],
  [104, 40, 1],
  [150, 58, 1.6],
  [186, 96, 1],
  [38, 122, 1],
  [128, 86, 0.9],
];
const RIPPLES = [
  [246, 76],
  [258, 52],
  [270, 32],
  [282, 14],
] as const;

/** The sun coming up over a lake, seen through an arch. */
export function Daybreak(): ReactNode {
  const { colors, gradients } = useTheme();
  const height = Math.min(340, useWindowDimensions().height * 0.38);
  const [indigo, violet] = gradients.signature;
  const [[periwinkle], pinks, , , warm] = covers;
  return (
    <View aria-hidden>
      <Svg width={height * 0.8} height={height} viewBox="0 0 240 300">
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={indigo} />
            <Stop offset="0.3" stopColor={periwinkle} />
            <Stop offset="0.64" stopColor={pinks?.[0]} />
            <Stop offset="0.95" stopColor={warm?.[1]} />
          </LinearGradient>
          <LinearGradient id="lake" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={violet} />
            <Stop offset="1" stopColor={indigo} />
          </LinearGradient>
          <LinearGradient id="hills" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={periwinkle} />
            <Stop offset="1" stopColor={violet} />
          </LinearGradient>
          <ClipPath id="arch">
            <Path d="M0 120a120 120 0 0 1 240 0v156a24 24 0 0 1-24 24H24a24 24 0 0 1-24-24z" />
          </ClipPath>
        </Defs>
        <G clipPath="url(#arch)">
          <Rect width={240} height={234} fill="url(#sky)" />
          <G fill={colors.white}>
            {STARS.map(([cx, cy, r]) => (
              <Circle key={cx} cx={cx} cy={cy} r={r} opacity={0.8} />
            ))}
            <Circle cx={120} cy={196} r={86} opacity={0.1} />
            <Circle cx={120} cy={196} r={63} opacity={0.16} />
            <Circle cx={120} cy={196} r={42} opacity={0.95} />
          </G>
          <Path d="M70 234c48-12 82-58 124-56 18 1 34 9 46 18v38z" fill="url(#hills)" />
          <Path d="M0 190c16-8 34-8 52 2 30 16 52 36 96 42H0z" fill={violet} />
          <Rect y={233} width={240} height={67} fill="url(#lake)" />
          {RIPPLES.map(([y, width]) => (
            <Rect
              key={y}
              x={120 - width / 2}
              y={y}
              width={width}
              height={4}
              rx={2}
              fill={colors.white}
              opacity={0.2 + width / 160}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
