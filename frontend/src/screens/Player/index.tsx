import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { expanded, heldLandscape } from '../../components/player/expanded';
import { useStage } from '../../components/player/useStage';
import { goBack } from '../../navigation/navigate';
import { useNowPlaying } from '../../services/playback/nowPlaying';
import { themes } from '../../theme';

/**
 * The player's place in the stack, which gives it Back and its orientation. `PlayerHost` draws
 * over it, because the video must stay mounted when this screen goes.
 */
export default function Player(): ReactNode {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const mediaType = useNowPlaying()?.session.mediaType;

  // Not 'all', which on Android follows the sensor in spite of the rotation lock.
  const sideways = heldLandscape.useValue() ? 'landscape' : 'default';
  const { wide } = useStage();

  useLayoutEffect(() => {
    expanded.set(focused);
    return () => expanded.set(false);
  }, [focused]);

  useEffect(() => {
    if (!mediaType && focused) return goBack();
    const isVideo = mediaType === 'video';
    navigation.setOptions({
      orientation: isVideo ? sideways : 'portrait_up',
      autoHideHomeIndicator: isVideo,
      statusBarHidden: isVideo && wide,
    });
  }, [navigation, mediaType, focused, sideways, wide]);

  return <View style={{ flex: 1, backgroundColor: themes.dark.colors.page }} />;
}
