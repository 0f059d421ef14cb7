import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Gradient } from '../../device/Gradient';
import { covers, radius, useTheme } from '../../theme';

const SIZE = 84;
const [violet] = covers;
const pastel = covers.at(-1) ?? violet;

function Bubbles({ paper, ink }: { paper: string; ink: string }): ReactNode {
  return (
    <>
      <Path d="M24 17h22a11 11 0 0 1 0 22H13V28a11 11 0 0 1 11-11z" fill={ink} />
      <Path d="M23 25h22M23 31h13" stroke={paper} strokeWidth={3} strokeLinecap="round" />
      <Path d="M37 43h22a12 12 0 0 1 12 12v12H37a12 12 0 0 1 0-24z" fill={paper} />
      <Path
        d="M37 53v4M43 50v10M49 52v6M55 49v12M61 53v4"
        stroke={ink}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );
}

function Frames({ paper, ink }: { paper: string; ink: string }): ReactNode {
  return (
    <>
      <Rect x={13} y={16} width={50} height={44} rx={11} fill={paper} fillOpacity={0.3} />
      <Circle cx={37} cy={33} r={8} fill={paper} />
      <Path d="M22 60a15 15 0 0 1 30 0z" fill={paper} />
      <Rect x={48} y={43} width={24} height={27} rx={8} fill={paper} stroke={ink} strokeWidth={2} />
      <Circle cx={60} cy={53} r={4} fill={ink} />
      <Path d="M53 66a7 7 0 0 1 14 0z" fill={ink} />
    </>
  );
}

export function EntryArt({ kind }: { kind: 'chat' | 'call' }): ReactNode {
  const paper = useTheme().colors.white;
  const [Drawing, pair] = kind === 'chat' ? [Bubbles, pastel] : [Frames, violet];
  return (
    <Gradient aria-hidden colors={pair} style={styles.tile}>
      <Svg width={SIZE} height={SIZE}>
        <Drawing paper={paper} ink={violet[1]} />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.cover, overflow: 'hidden' } });
