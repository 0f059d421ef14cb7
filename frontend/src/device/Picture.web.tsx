import type { ReactNode } from 'react';
import { Image, type ImageStyle } from 'react-native';
import type { PictureProps } from './Picture.types';

export function Picture({ uri, label, fit = 'cover', style }: PictureProps): ReactNode {
  return <Image source={{ uri }} resizeMode={fit} style={style as ImageStyle} aria-label={label} />;
}
