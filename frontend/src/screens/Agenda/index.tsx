import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { NextAppointmentCard } from '../../components/booking/NextAppointmentCard';
import { zoneLabel } from '../../components/booking/wording';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { navigate } from '../../navigation/navigate';
import { useUser } from '../../services/account';
import { refreshBooking } from '../../services/appointments';
import { usePracticeProfile } from '../../services/psychologists';
import { Calendar } from './Calendar';
import { SetUpSteps } from './SetUpSteps';

export default function Agenda(): ReactNode {
  const { t } = useTranslation('psychologist');
  const { firstName } = useUser();
  const { data: profile } = usePracticeProfile();
  return (
    <Screen
      title={t('agenda.title')}
      subtitle={t('agenda.zone', { zone: zoneLabel() })}
      onRefresh={refreshBooking}
      right={
        <Touchable aria-label={t('profile.title')} onPress={() => navigate('PracticeProfile')}>
          <Avatar name={profile?.displayName ?? firstName} uri={profile?.photoUrl} />
        </Touchable>
      }
    >
      <NextAppointmentCard />
      <SetUpSteps />
      <Calendar />
    </Screen>
  );
}
