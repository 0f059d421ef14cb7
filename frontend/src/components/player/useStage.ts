import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNowPlaying } from '../../services/playback/nowPlaying';
import { layout, radius, space } from '../../theme';

export const TOP_BAR_HEIGHT = 56;
const CONTROL_BAR_HEIGHT = 78;

interface Stage {
  /** The picture fills the window, and the controls lie over it. */
  wide: boolean;
  /** Where the picture is. It cannot sit in the layout, so the layout leaves it this room. */
  frame: ViewStyle;
  /** Keeps controls clear of notches and bars. */
  safeArea: ViewStyle;
}

export function useStage(): Stage {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const paused = useNowPlaying()?.status === 'paused';
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  if (window.width > window.height) {
    // People pause to study a pose, and the controls would cover one that lies on the floor.
    const above = paused ? bottom + CONTROL_BAR_HEIGHT : 0;
    return { wide: true, frame: { top: 0, right: 0, left: 0, bottom: above }, safeArea };
  }
  const width = Math.min(window.width - 2 * space.sm, layout.maxWidth);
  const frame = {
    top: top + TOP_BAR_HEIGHT,
    left: (window.width - width) / 2,
    width,
    height: (width * 9) / 16,
    borderRadius: radius.cover,
  };
  return { wide: false, frame, safeArea };
}
