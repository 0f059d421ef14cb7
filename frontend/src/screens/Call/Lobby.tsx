import type { Appointment } from '@respite/core/booking/appointment-api';
import { callsApi, type Grant } from '@respite/core/calls/calls-api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { otherPerson } from '../../components/booking/wording';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatTime } from '../../device/locale';
import { useUser } from '../../services/account';
import { api } from '../../services/api';
import { DeviceNotice } from './DeviceNotice';
import { MicrophoneLevel } from './MicrophoneLevel';
import { Preview } from './Preview';
import type { Devices } from './useDevices';

interface Props {
  appointment: Appointment;
  devices: Devices;
  onGrant: (grant: Grant) => void;
}

/** The check before joining. Nothing leaves the device, and being here does not count as joining. */
export function Lobby({ appointment, devices, onGrant }: Props): ReactNode {
  const { t } = useTranslation('call');
  const { name } = otherPerson(appointment, useUser().role);
  const { microphone, cameraOn } = devices;
  const join = useMutation({
    mutationFn: () => api.call(callsApi.join, { params: { id: appointment.id } }),
    onSuccess: onGrant,
  });

  function joinWithoutCamera() {
    devices.toggleCamera();
    join.mutate();
  }

  const label = microphone.fault ? 'joinToListen' : cameraOn ? 'join' : 'joinAudioOnly';
  return (
    <Screen
      title={t('lobby.title')}
      subtitle={t('lobby.subtitle', { name, time: formatTime(appointment.start) })}
      offlineNotice={t('lobby.offline')}
      footer={
        <>
          <Button label={t(`lobby.${label}`)} busy={join.isPending} onPress={() => join.mutate()} />
          {label === 'join' && (
            <Button
              variant="text"
              label={t('lobby.joinAudioOnly')}
              disabled={join.isPending}
              onPress={joinWithoutCamera}
            />
          )}
        </>
      }
    >
      <Preview devices={devices} />
      {!microphone.fault && <MicrophoneLevel track={microphone.track} muted={devices.muted} />}
      <DeviceNotice devices={devices} />
      <Row gap="xs" justify="center">
        <Icon name="lock-outline" size={15} color="secondary" />
        <Text variant="caption" color="secondary" style={{ flexShrink: 1 }}>
          {t('private')}
        </Text>
      </Row>
    </Screen>
  );
}
