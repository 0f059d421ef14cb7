import type { Appointment } from '@respite/core/booking/appointment-api';
import { JOIN_CLOSES_AFTER } from '@respite/core/booking/timing';
import type { Grant } from '@respite/core/calls/calls-api';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callAudio } from '../../device/callAudio';
import { reportCrash } from '../../device/crashReports';
import { notifications } from '../../device/notifications';
import { useUser } from '../../services/account';
import { noteCall } from '../../services/call/ongoing';
import { startSession, type CallState, type Session } from '../../services/call/session';
import type { Devices } from './useDevices';

function useBackgroundMicrophone(appointmentId: string, granted: boolean): void {
  const { t } = useTranslation('call');
  useEffect(() => {
    if (!granted) return;
    const notice = {
      title: t('ongoing.title'),
      body: t('ongoing.body'),
      path: `/call/${appointmentId}`,
    };
    const holding = notifications
      .holdMicrophone({ id: 'call', name: t('ongoing.channel') }, notice)
      .catch(reportCrash);
    return () => void holding.then((release) => release?.());
  }, [appointmentId, granted, t]);
}

/** Is in the room for as long as it is mounted. */
export function useCall(appointment: Appointment, grant: Grant, devices: Devices): CallState {
  const { id: appointmentId, start } = appointment;
  const { microphone, camera, muted, audioOnly } = devices;
  const offers = useUser().role === 'member';
  const [call, setCall] = useState<CallState>({ phase: 'connecting', incoming: {}, weak: false });
  const session = useRef<Session>(undefined);
  const outgoing = useEffectEvent(() => ({
    audio: microphone.track,
    video: camera.track,
    status: { muted, audioOnly, cameraOn: Boolean(camera.track) },
  }));

  useEffect(() => {
    const started = startSession({
      seat: { appointmentId, seatId: grant.seatId },
      iceServers: grant.iceServers,
      offers,
      outgoing: () => outgoing(),
      onChange: setCall,
    });
    session.current = started;
    const forget = noteCall(appointmentId, Date.parse(start) + JOIN_CLOSES_AFTER);
    return () => {
      started.leave();
      forget();
    };
  }, [appointmentId, start, grant, offers]);

  useEffect(() => session.current?.refresh(), [microphone.track, camera.track, muted, audioOnly]);

  const voice = call.incoming.audio;
  useEffect(() => voice && callAudio.play(voice), [voice]);
  useBackgroundMicrophone(appointmentId, !microphone.fault);

  return call;
}
