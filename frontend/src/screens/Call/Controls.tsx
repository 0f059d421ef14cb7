import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { haptics } from '../../device/haptics';
import type { Devices } from './useDevices';

export const CONTROL_SIZE = 52;

interface ControlProps {
  icon: IconName;
  label: string;
  /** Stands out, to warn that the other side is missing something. */
  lit?: boolean;
  onPress: () => void;
}

function Control({ lit, onPress, ...button }: ControlProps): ReactNode {
  function press() {
    haptics.tap();
    onPress();
  }
  return (
    <IconButton
      {...button}
      size={CONTROL_SIZE}
      fill={lit ? 'text' : 'border'}
      color={lit ? 'page' : 'text'}
      onPress={press}
    />
  );
}

/** Each label says what pressing will do. */
export function Controls({
  devices,
  children,
}: PropsWithChildren<{ devices: Devices }>): ReactNode {
  const { t } = useTranslation('call');
  const { muted, cameraOn, speakerOn, flip, toggleSpeaker } = devices;
  return (
    <Row gap="sm" justify="center">
      <Control
        icon={muted ? 'microphone-off' : 'microphone'}
        label={t(muted ? 'controls.unmute' : 'controls.mute')}
        lit={muted}
        onPress={devices.toggleMute}
      />
      <Control
        icon={cameraOn ? 'video' : 'video-off'}
        label={t(cameraOn ? 'controls.cameraOff' : 'controls.cameraOn')}
        lit={!cameraOn}
        onPress={devices.toggleCamera}
      />
      {flip && cameraOn && (
        <Control icon="camera-flip-outline" label={t('controls.flip')} onPress={flip} />
      )}
      {toggleSpeaker && (
        <Control
          icon={speakerOn ? 'volume-high' : 'headphones'}
          label={t(speakerOn ? 'controls.headset' : 'controls.speaker')}
          onPress={toggleSpeaker}
        />
      )}
      {children}
    </Row>
  );
}
