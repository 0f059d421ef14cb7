import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Feed } from '../../device/Feed';
import { Gradient } from '../../device/Gradient';
import type { Track } from '../../device/webrtc.types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme';
import type { Situation } from './situation';

interface Props {
  track: Track | undefined;
  name: string;
  situation: Situation | undefined;
}

/** Fills the screen with the other person, or with a quiet ground while they cannot be seen. */
export function TheirPicture({ track, name, situation }: Props): ReactNode {
  const { t } = useTranslation('call');
  const { colors, tints } = useTheme();
  const { width, height } = useWindowDimensions();
  useAnnouncement(situation ? undefined : t('stage.connected', { name }));
  return (
    <>
      {/* Mounted while connecting too, so that the very first frame is drawn. */}
      {track && (!situation || situation === 'connecting') && (
        <View
          accessible
          role="img"
          aria-label={t('theirPicture', { name })}
          aria-hidden={Boolean(situation)}
          style={StyleSheet.absoluteFill}
        >
          <Feed track={track} fit={height > width ? 'cover' : 'contain'} />
        </View>
      )}
      {situation && (
        <Gradient
          colors={[tints.brand, colors.page, colors.page]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
