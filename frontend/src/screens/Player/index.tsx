import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { expanded, heldLandscape } from '../../components/player/expanded';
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

  const sideways = heldLandscape.useValue() ? 'landscape' : 'all';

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
    });
  }, [navigation, mediaType, focused, sideways]);

  return <View style={{ flex: 1, backgroundColor: themes.dark.colors.page }} />;
}
