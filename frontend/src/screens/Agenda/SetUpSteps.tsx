import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { navigate } from '../../navigation/navigate';
import { usePracticeProfile } from '../../services/psychologists';
import { useSchedule } from '../../services/schedule';

/** What a new psychologist has left to do before members can find and book them. */
export function SetUpSteps(): ReactNode {
  const { t } = useTranslation('psychologist');
  const { data: profile } = usePracticeProfile();
  const { data: schedule } = useSchedule();
  const needsProfile = profile?.specialties.length === 0 || profile?.languages.length === 0;
  const needsHours = schedule?.hours.length === 0 && schedule.windows.length === 0;
  if (!needsProfile && !needsHours) return null;
  return (
    <MenuGroup>
      {needsProfile && (
        <MenuRow
          icon="card-account-details-outline"
          title={t('agenda.completeProfile')}
          detail={t('agenda.completeProfileDetail')}
          onPress={() => navigate('PracticeProfile')}
        />
      )}
      {needsHours && (
        <MenuRow
          icon="clock-plus-outline"
          title={t('agenda.setHours')}
          detail={t('agenda.setHoursDetail')}
          onPress={() => navigate('Availability')}
        />
      )}
    </MenuGroup>
  );
}
