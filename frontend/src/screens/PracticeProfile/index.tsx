import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { usePracticeProfile } from '../../services/psychologists';
import { ProfileForm } from './ProfileForm';

export default function PracticeProfile(): ReactNode {
  const { t } = useTranslation('psychologist');
  const query = usePracticeProfile();
  if (query.data) return <ProfileForm profile={query.data} />;
  return (
    <Screen title={t('profile.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
