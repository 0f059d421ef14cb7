import { usePreventRemove } from '@react-navigation/native';
import type { Appointment } from '@respite/core/booking/appointment-api';
import type { Grant } from '@respite/core/calls/calls-api';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { otherPerson } from '../../components/booking/wording';
import { IconButton } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { Column, Row } from '../../components/Stack';
import { useUser } from '../../services/account';
import { refreshBooking } from '../../services/appointments';
import { alpha, layout, makeStyles, radius, space } from '../../theme';
import { CallHeader } from './CallHeader';
import { CallNotices } from './CallNotices';
import { CONTROL_SIZE, Controls } from './Controls';
import type { Exit } from './Outside';
import { OwnPicture } from './OwnPicture';
import { Placeholder } from './Placeholder';
import { situationOf } from './situation';
import { TheirPicture } from './TheirPicture';
import { useCall } from './useCall';
import type { Devices } from './useDevices';

interface Props {
  appointment: Appointment;
  grant: Grant;
  devices: Devices;
  onExit: (exit: Exit) => void;
}

export function Room({ appointment, grant, devices, onExit }: Props): ReactNode {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const person = otherPerson(appointment, useUser().role);
  const call = useCall(appointment, grant, devices);
  const { phase } = call;
  const situation = situationOf(call, devices.audioOnly);

  const exit = useEffectEvent(onExit);
  useEffect(() => {
    // The server closed the room, and the next screen says why.
    if (phase === 'over') void refreshBooking();
    if (phase === 'over' || phase === 'replaced') exit(phase);
  }, [phase]);

  async function hangUp() {
    const sure = await confirm({
      icon: 'phone-hangup',
      title: t('hangUp.title'),
      message: t('hangUp.message'),
      confirmLabel: t('hangUp.confirm'),
      cancelLabel: t('hangUp.cancel'),
      destructive: true,
      scheme: 'dark',
    });
    if (sure) onExit('hungUp');
  }
  usePreventRemove(true, hangUp);

  return (
    <View role="main" style={styles.room}>
      <TheirPicture track={call.incoming.video} name={person.name} situation={situation} />
      <Column
        grow
        justify="space-between"
        style={[styles.over, { marginTop: top, marginBottom: bottom }]}
      >
        <Row align="flex-start" justify="space-between">
          <CallHeader appointment={appointment} name={person.name} call={call} />
          <OwnPicture devices={devices} />
        </Row>
        {situation && <Placeholder person={person} situation={situation} />}
        <Column style={styles.bottom}>
          <CallNotices appointment={appointment} call={call} devices={devices} />
          <View style={styles.dock}>
            <Controls devices={devices}>
              <IconButton
                icon="phone-hangup"
                label={t('controls.hangUp')}
                size={CONTROL_SIZE}
                fill="error"
                color="onBrand"
                onPress={hangUp}
              />
            </Controls>
          </View>
        </Column>
      </Column>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  room: { flex: 1, backgroundColor: colors.page },
  over: { padding: space.lg, pointerEvents: 'box-none' },
  bottom: { width: '100%', maxWidth: layout.formWidth, alignSelf: 'center' },
  dock: {
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: alpha(colors.inset, 0.88),
  },
}));
