import type { ReactNode } from 'react';
import FastImage, { type FastImageProps } from 'react-native-fast-image';
import type { PictureProps } from './Picture.types';

export function Picture({ uri, label, fit = 'cover', style }: PictureProps): ReactNode {
  return (
    <FastImage
      source={{ uri }}
      resizeMode={fit}
      style={style as FastImageProps['style']}
      accessible={Boolean(label)}
      accessibilityRole="image"
      accessibilityLabel={label}
    />
  );
}
