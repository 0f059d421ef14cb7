import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareGate } from '../../components/care/CareGate';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useParams } from '../../navigation/navigate';
import { usePsychologists } from '../../services/psychologists';
import { Directory } from './Directory';

export default function Psychologists(): ReactNode {
  const { t } = useTranslation('booking');
  const moving = useParams<'Psychologists'>()?.moving;
  const psychologists = usePsychologists();
  return (
    <Screen
      title={t(moving ? 'directory.moveTitle' : 'support.book')}
      subtitle={t('directory.subtitle')}
      onRefresh={psychologists.refetch}
    >
      <CareGate>
        <QueryView
          query={psychologists}
          skeleton={[44, 96, 190, 190].map((height, row) => (
            <Skeleton key={row} height={height} />
          ))}
        >
          {(all) => <Directory all={all} moving={moving} />}
        </QueryView>
      </CareGate>
    </Screen>
  );
}
