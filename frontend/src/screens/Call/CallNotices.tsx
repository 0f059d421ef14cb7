import type { Appointment } from '@respite/core/booking/appointment-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CallState } from '../../services/call/session';
import { DeviceNotice } from './DeviceNotice';
import type { Devices } from './useDevices';
import { useMinutesLeft } from './useMinutesLeft';

const CLOSING_MINUTES = 5;

interface Props {
  appointment: Appointment;
  call: CallState;
  devices: Devices;
}

export function CallNotices({ appointment, call, devices }: Props): ReactNode {
  const { t } = useTranslation('call');
  const { audioOnly, setAudioOnly } = devices;
  const connected = call.phase === 'connected';
  const closing = useMinutesLeft(appointment) === CLOSING_MINUTES ? t('time.closing') : undefined;
  const weak = connected && call.weak && !audioOnly ? t('weak.message') : undefined;
  useAnnouncement(closing);
  useAnnouncement(weak);
  return (
    <Column role="status" gap="sm">
      {devices.microphone.fault && <DeviceNotice devices={devices} />}
      {closing && <Notice icon="clock-outline" message={closing} />}
      {weak && (
        <Notice tone="warning" icon="wifi-strength-1" message={weak}>
          <Button
            compact
            variant="outline"
            label={t('weak.action')}
            onPress={() => setAudioOnly(true)}
            style={{ alignSelf: 'flex-start' }}
          />
        </Notice>
      )}
      {connected && audioOnly && (
        <Button variant="text" label={t('weak.undo')} onPress={() => setAudioOnly(false)} />
      )}
      {connected && call.theirStatus?.audioOnly && devices.cameraOn && (
        <Notice tone="secondary" icon="video-off" message={t('weak.theirs')} />
      )}
    </Column>
  );
}
