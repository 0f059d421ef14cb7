import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { healthStore } from '../../device/health';
import type { HealthStore } from '../../device/health.types';
import { useHealthConnection } from '../../hooks/useHealthConnection';
import { MenuGroup, MenuRow, SwitchRow } from '../Menu';
import { toast } from '../toast';
import { HealthProblem } from './HealthProblem';

function PhoneSetting({ store }: { store: HealthStore }): ReactNode {
  const { t } = useTranslation('challenges');
  const { connected, refusal, connect, disconnect } = useHealthConnection(store);
  return (
    <>
      <MenuGroup caption={t('health.title')}>
        <SwitchRow
          icon="heart-pulse"
          title={t(`health.store.${store.source}`)}
          detail={t('health.purpose')}
          on={connected}
          onChange={(on) => (on ? connect() : disconnect(() => toast.info(t('health.stopped'))))}
        />
      </MenuGroup>
      {refusal && <HealthProblem store={store} problem={refusal} />}
    </>
  );
}

/** The settings group that turns syncing on and off. */
export function HealthConnection(): ReactNode {
  const { t } = useTranslation('challenges');
  if (healthStore) return <PhoneSetting store={healthStore} />;
  return (
    <MenuGroup>
      <MenuRow icon="heart-pulse" title={t('health.title')} detail={t('health.browser')} />
    </MenuGroup>
  );
}
