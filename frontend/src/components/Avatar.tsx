import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gradient } from '../device/Gradient';
import { Picture } from '../device/Picture';
import { useTheme } from '../theme';
import { Text } from './Text';

interface Props {
  name: string;
  uri?: string | null;
  size?: number;
}

/** A portrait, over the name's initial for when there is none or it cannot load. */
export function Avatar({ name, uri, size = 44 }: Props): ReactNode {
  const [initial = ''] = name.replace(/^Dr\.?\s+/, '').trim();
  return (
    <Gradient
      aria-hidden
      colors={useTheme().gradients.signature}
      style={[styles.avatar, { width: size, height: size, borderRadius: size * 0.32 }]}
    >
      <Text
        variant="h1"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
      {uri ? <Picture uri={uri} style={StyleSheet.absoluteFill} /> : null}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
