import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { healthStore } from '../../device/health';
import type { HealthStore } from '../../device/health.types';
import { useHealthConnection } from '../../hooks/useHealthConnection';
import { useHealthSync } from '../../services/healthSync';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { HealthProblem } from './HealthProblem';

function PhoneNotice({ store }: { store: HealthStore }): ReactNode {
  const { t } = useTranslation('challenges');
  const { connected, connecting, refusal, connect } = useHealthConnection(store);
  const sync = useHealthSync();
  const name = { store: t(`health.store.${store.source}`) };
  if (connected) {
    if (sync.isError) return <Notice tone="warning" icon="sync" message={t('health.failed')} />;
    return sync.data === 'noData' && <HealthProblem store={store} problem="noData" />;
  }
  return (
    <>
      <Notice icon="heart-pulse" message={t('health.off', name)}>
        <Button
          compact
          variant="outline"
          label={t('health.connect', name)}
          busy={connecting}
          onPress={connect}
        />
      </Notice>
      {refusal && <HealthProblem store={store} problem={refusal} />}
    </>
  );
}

/** For someone in a challenge: says so whenever their activity is not being counted from here. */
export function HealthNotice(): ReactNode {
  const { t } = useTranslation('challenges');
  if (healthStore) return <PhoneNotice store={healthStore} />;
  return <Notice tone="secondary" icon="cellphone" message={t('health.browser')} />;
}
