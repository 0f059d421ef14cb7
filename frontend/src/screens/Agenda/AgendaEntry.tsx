import type { Appointment } from '@respite/core/booking/appointment-api';
import { isLive } from '@respite/core/booking/status';
import { DURATION } from '@respite/core/booking/timing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StatusPill } from '../../components/booking/StatusPill';
import { zoneLabel } from '../../components/booking/wording';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatTime } from '../../device/locale';
import { navigate } from '../../navigation/navigate';
import { makeStyles, space } from '../../theme';

export function AgendaEntry({ appointment }: { appointment: Appointment }): ReactNode {
  const styles = useStyles();
  const { id, start, status, member } = appointment;
  const from = formatTime(start);
  return (
    <Card style={styles.entry} onPress={() => navigate('Appointment', { appointmentId: id })}>
      {/* Wide enough for any time on a 12-hour or 24-hour clock, so that the bars line up. */}
      <Column gap="none" style={{ minWidth: from.length > 5 ? 66 : 42 }}>
        <Text variant="label">{from}</Text>
        <Text variant="caption" color="secondary">
          {formatTime(Date.parse(start) + DURATION)}
        </Text>
      </Column>
      <View style={[styles.bar, isLive(status) && styles.live]} />
      <Column gap="xs" grow>
        <Text variant="h4">{member.firstName}</Text>
        {status === 'booked' ? (
          <Text variant="caption" color="secondary">
            {zoneLabel(member.timezone)}
          </Text>
        ) : (
          <StatusPill appointment={appointment} />
        )}
      </Column>
      <Icon name="chevron-right" size={20} color="secondary" />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  entry: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  bar: { width: 3, alignSelf: 'stretch', borderRadius: 2, backgroundColor: colors.border },
  live: { backgroundColor: colors.brand },
}));
