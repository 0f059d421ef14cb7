import type { Appointment } from '@respite/core/booking/appointment-api';
import { isLive } from '@respite/core/booking/status';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { endingOf } from '../../components/booking/ending';
import { StatusPill } from '../../components/booking/StatusPill';
import { countdown, fullDay, sessionTimes, zoneLabel } from '../../components/booking/wording';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Gradient } from '../../device/Gradient';
import { useUser } from '../../services/account';
import { radius, space, useTheme } from '../../theme';

interface Props {
  appointment: Appointment;
  now: number;
}

/** In colour while the appointment is still to come, and plain once it is over. */
export function TimePanel({ appointment, now }: Props): ReactNode {
  const { gradients } = useTheme();
  const { start, status } = appointment;
  const live = isLive(status);
  const ending = endingOf(appointment, useUser().role);
  const ink = live ? 'white' : 'text';
  return (
    <Card style={styles.panel}>
      {live && <Gradient colors={gradients.signature} style={styles.backdrop} />}
      <Row justify="space-between" gap="sm" wrap>
        <StatusPill appointment={appointment} />
        {live && (
          <Text variant="chip" color="white" role="timer">
            {countdown(start, now)}
          </Text>
        )}
      </Row>
      <Column gap="xs">
        <Text variant="h4" color={ink} heading={2}>
          {fullDay(start)}
        </Text>
        <Text variant="figure" color={ink}>
          {sessionTimes(start)}
        </Text>
        <Text variant="small" color={live ? 'white' : 'secondary'}>
          {zoneLabel()}
        </Text>
      </Column>
      {ending && <Text>{ending}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.xl, gap: space.xl, borderRadius: radius.cover },
  backdrop: { ...StyleSheet.absoluteFill, borderRadius: radius.cover },
});
