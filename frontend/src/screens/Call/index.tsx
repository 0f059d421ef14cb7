import type { Appointment } from '@respite/core/booking/appointment-api';
import { joinState } from '@respite/core/booking/status';
import type { Grant } from '@respite/core/calls/calls-api';
import { useState, type ReactNode } from 'react';
import { CareGate } from '../../components/care/CareGate';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useKeepAwake } from '../../device/keepAwake';
import { useServerNow } from '../../hooks/useServerNow';
import { useParams } from '../../navigation/navigate';
import { useUser } from '../../services/account';
import { useAppointment } from '../../services/appointments';
import { ThemeScope } from '../../theme/ThemeProvider';
import { Lobby } from './Lobby';
import { Outside, type Exit } from './Outside';
import { Room } from './Room';
import { useDevices } from './useDevices';

interface LiveProps {
  appointment: Appointment;
  grant: Grant | undefined;
  onGrant: (grant: Grant) => void;
  onExit: (exit: Exit) => void;
}

/** The camera and microphone are held for exactly as long as this is mounted. */
function Live({ grant, onGrant, onExit, appointment }: LiveProps): ReactNode {
  const devices = useDevices();
  useKeepAwake();
  return grant ? (
    <Room appointment={appointment} devices={devices} grant={grant} onExit={onExit} />
  ) : (
    <Lobby appointment={appointment} devices={devices} onGrant={onGrant} />
  );
}

function Visit({ appointment }: { appointment: Appointment }): ReactNode {
  const [grant, setGrant] = useState<Grant>();
  const [exit, setExit] = useState<Exit>();
  const open = joinState(appointment, useServerNow()) === 'open';

  function leave(reason: Exit) {
    setGrant(undefined);
    setExit(reason);
  }

  // A call that is running is not cut when its time is up.
  return grant || (open && !exit) ? (
    <Live appointment={appointment} grant={grant} onGrant={setGrant} onExit={leave} />
  ) : (
    <Outside appointment={appointment} exit={exit} onRejoin={() => setExit(undefined)} />
  );
}

export default function Call(): ReactNode {
  const { appointmentId } = useParams<'Call'>();
  const query = useAppointment(appointmentId);
  const { careSealed } = useUser();
  return (
    <ThemeScope scheme="dark">
      {query.data && !careSealed ? (
        <Visit key={appointmentId} appointment={query.data} />
      ) : (
        <Screen>
          <CareGate>
            <QueryView query={query}>{() => null}</QueryView>
          </CareGate>
        </Screen>
      )}
    </ThemeScope>
  );
}
