import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Feed } from '../../device/Feed';
import { useUser } from '../../services/account';
import { makeStyles, radius, space } from '../../theme';
import { Controls } from './Controls';
import type { Devices } from './useDevices';

export function Preview({ devices }: { devices: Devices }): ReactNode {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const { firstName } = useUser();
  const { camera, cameraOn, facing } = devices;
  return (
    <View style={styles.frame}>
      {camera.track && (
        <View accessible role="img" aria-label={t('ownPicture')} style={StyleSheet.absoluteFill}>
          <Feed track={camera.track} fit="cover" mirror={facing === 'user'} />
        </View>
      )}
      <Column grow align="center" justify="center">
        {!camera.track && (
          <>
            <Avatar name={firstName} size={88} />
            <Text color="secondary" center>
              {t(cameraOn ? 'lobby.cameraStarting' : 'lobby.cameraOff')}
            </Text>
          </>
        )}
      </Column>
      <Controls devices={devices} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 260,
    padding: space.lg,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
}));
