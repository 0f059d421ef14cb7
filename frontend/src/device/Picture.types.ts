import type { StyleProp, ViewStyle } from 'react-native';

export interface PictureProps {
  uri: string;
  /** Leave it out when the text beside the picture says the same. */
  label?: string;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}
