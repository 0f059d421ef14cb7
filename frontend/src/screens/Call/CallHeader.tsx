import type { Appointment } from '@respite/core/booking/appointment-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatTime } from '../../device/locale';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CallState } from '../../services/call/session';
import { alpha, makeStyles, radius, space } from '../../theme';
import { useMinutesLeft } from './useMinutesLeft';

interface Props {
  appointment: Appointment;
  name: string;
  call: CallState;
}

export function CallHeader({ appointment, name, call }: Props): ReactNode {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const count = useMinutesLeft(appointment);
  const time = formatTime(appointment.start);
  const clock = count > appointment.durationMin ? 'startsAt' : count > 0 ? 'left' : 'up';
  const muted =
    call.phase === 'connected' && call.theirStatus?.muted ? t('theyAreMuted') : undefined;
  useAnnouncement(muted);
  return (
    <Column gap="sm" align="flex-start" style={styles.header}>
      <View style={styles.plate}>
        <Text variant="h4" heading={1} numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption">{t(`time.${clock}`, { count, time })}</Text>
      </View>
      <View role="status">
        {muted && <Pill tone="secondary" icon="microphone-off" label={muted} />}
      </View>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { flex: 1 },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: alpha(colors.page, 0.72),
  },
}));
