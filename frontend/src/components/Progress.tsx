import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { alpha, useTheme, type ColorName } from '../theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
}

const percentOf = (value: number) => Math.round(Math.min(1, Math.max(0, value || 0)) * 100);

const announced = (label: string, percent: number) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  }) as const;

export function ProgressBar({
  value,
  label,
  color = 'brand',
  height = 8,
}: Props & { height?: number }): ReactNode {
  const ink = useTheme().colors[color];
  const percent = percentOf(value);
  return (
    <View
      {...announced(label, percent)}
      style={{ height, borderRadius: height, backgroundColor: alpha(ink, 0.16) }}
    >
      <View style={{ height, borderRadius: height, width: `${percent}%`, backgroundColor: ink }} />
    </View>
  );
}

export function ProgressRing({
  value,
  label,
  color = 'brand',
  size = 48,
  children,
}: PropsWithChildren<Props & { size?: number }>): ReactNode {
  const ink = useTheme().colors[color];
  const percent = percentOf(value);
  const strokeWidth = Math.max(3, size / 12);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View
      {...announced(label, percent)}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={alpha(ink, 0.16)} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={ink}
              strokeLinecap="round"
              strokeDasharray={[(length * percent) / 100, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
