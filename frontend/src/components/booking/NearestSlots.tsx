import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { useSlots } from '../../services/psychologists';
import { Button } from '../Button';
import { QueryView } from '../QueryView';
import { Skeleton } from '../Skeleton';
import { Column } from '../Stack';
import { Text } from '../Text';
import { nearestSlots } from './choices';
import { nearMoment } from './wording';

interface Props {
  psychologistId: string;
  lost: string;
  reassurance: string;
  onChoose: (start: string) => void;
}

export function NearestSlots({ psychologistId, lost, reassurance, onChoose }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const now = useServerNow(10_000);
  return (
    <QueryView query={useSlots(psychologistId)} skeleton={<Skeleton height={180} />}>
      {(slots) => {
        const nearest = nearestSlots(slots, lost);
        return (
          <>
            <Text color="secondary" center role="alert">
              {reassurance} {t(nearest.length > 0 ? 'confirm.nearest' : 'confirm.noneNear')}
            </Text>
            <Column gap="sm">
              {nearest.map((start) => (
                <Button
                  key={start}
                  variant="outline"
                  label={nearMoment(start, now)}
                  onPress={() => onChoose(start)}
                />
              ))}
            </Column>
          </>
        );
      }}
    </QueryView>
  );
}
