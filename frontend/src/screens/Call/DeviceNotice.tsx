import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeniedNotice } from '../../components/call/DeniedNotice';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Devices } from './useDevices';

/** What is wrong with the microphone or, failing that, the camera. */
export function DeviceNotice({ devices }: { devices: Devices }): ReactNode {
  const { t } = useTranslation('call');
  const device = devices.microphone.fault ? 'microphone' : 'camera';
  const { fault } = devices[device];
  const message = fault && t(`faults.${device}.${fault}`);
  useAnnouncement(message);
  if (!message) return null;
  return fault === 'denied' ? (
    <DeniedNotice message={message} />
  ) : (
    <Notice tone="warning" message={message} />
  );
}
