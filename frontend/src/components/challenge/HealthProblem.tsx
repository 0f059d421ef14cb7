import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthAccess, HealthStore } from '../../device/health.types';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  store: HealthStore;
  problem: Exclude<HealthAccess, 'granted'> | 'noData';
}

/** Why nothing is arriving from the health store, with the way there. */
export function HealthProblem({ store, problem }: Props): ReactNode {
  const { t } = useTranslation('challenges');
  const name = { store: t(`health.store.${store.source}`) };
  return (
    <Notice tone="secondary" message={t(`health.${problem}`, name)}>
      {problem !== 'unavailable' && (
        <Button
          compact
          variant="outline"
          label={t('health.open', name)}
          onPress={store.openSettings}
        />
      )}
    </Notice>
  );
}
