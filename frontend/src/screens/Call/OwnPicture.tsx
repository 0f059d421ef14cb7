import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Feed } from '../../device/Feed';
import { makeStyles, radius } from '../../theme';
import type { Devices } from './useDevices';

export function OwnPicture({ devices: { camera, facing } }: { devices: Devices }): ReactNode {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  if (!camera.track) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('ownPicture')}
      style={[styles.frame, width > height && styles.wide]}
    >
      <Feed track={camera.track} fit="cover" mirror={facing === 'user'} onTop />
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  frame: {
    width: 96,
    height: 132,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  wide: { width: 208, height: 117 },
}));
