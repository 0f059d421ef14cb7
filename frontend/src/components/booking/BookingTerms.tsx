import type { Appointment } from '@respite/core/booking/appointment-api';
import type { Profile } from '@respite/core/booking/psychologist-api';
import { isLateCancellation } from '@respite/core/booking/timing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAppointments } from '../../services/appointments';
import { space } from '../../theme';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { consequenceOf } from './consequence';
import { fullDay, sessionTimes, zoneLabel } from './wording';

interface Props {
  psychologist: Profile;
  start: string;
  replaced: Appointment | undefined;
  now: number;
}

export function BookingTerms({ psychologist, start, replaced, now }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const { data: own } = useOwnAppointments();
  const consequence = replaced && consequenceOf(replaced, own, now);
  return (
    <>
      <Card tone="brand">
        <Row>
          <Avatar name={psychologist.displayName} uri={psychologist.photoUrl} size={56} />
          <Column gap="none" grow>
            <Text variant="h4">{fullDay(start)}</Text>
            <Row gap="none" wrap style={{ columnGap: space.sm }}>
              <Text variant="label" color="brand">
                {sessionTimes(start)}
              </Text>
              <Text variant="small" color="secondary">
                {zoneLabel()}
              </Text>
            </Row>
            <Text variant="small" color="secondary">
              {t('with', { name: psychologist.displayName })}
            </Text>
          </Column>
        </Row>
      </Card>
      {consequence ? (
        <Notice tone={consequence.late ? 'warning' : 'secondary'} message={consequence.message} />
      ) : (
        <Text variant="small" color="secondary" center>
          {t(isLateCancellation(Date.parse(start), now) ? 'confirm.termsSoon' : 'confirm.terms')}
        </Text>
      )}
    </>
  );
}
