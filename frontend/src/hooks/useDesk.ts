import { useWindowDimensions } from 'react-native';

/** Whether the window is a computer's or a tablet's. A phone on its side is wide, but not tall. */
export function useDesk(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 900 && height >= 500;
}
