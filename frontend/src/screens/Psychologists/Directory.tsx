import type { Psychologist } from '@respite/core/booking/psychologist-api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lastSeenId, matching, type Filters } from '../../components/booking/choices';
import { NoSlots } from '../../components/booking/NoSlots';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServerNow } from '../../hooks/useServerNow';
import { navigate } from '../../navigation/navigate';
import { useOwnAppointments } from '../../services/appointments';
import { FilterChips } from './FilterChips';
import { FirstAvailable } from './FirstAvailable';
import { PsychologistCard } from './PsychologistCard';

const AT_A_TIME = 20;

interface Props {
  all: Psychologist[];
  moving: string | undefined;
}

export function Directory({ all, moving }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const now = useServerNow(60_000);
  const seenId = lastSeenId(useOwnAppointments().data ?? []);
  const [filters, setFilters] = useState<Filters>({});
  const [shown, setShown] = useState(AT_A_TIME);
  const found = matching(all, filters);
  const ordered = [...found].sort((a, b) => Number(b.id === seenId) - Number(a.id === seenId));

  return (
    <>
      <FilterChips all={all} filters={filters} onChange={setFilters} />
      <FirstAvailable soonest={found[0]} moving={moving} now={now} />
      {found.length === 0 && all.length > 0 ? (
        <EmptyState
          icon="account-search-outline"
          title={t('directory.noMatch')}
          action={{ label: t('directory.clear'), onPress: () => setFilters({}) }}
        />
      ) : (
        !found[0]?.nextSlot && <NoSlots />
      )}
      {ordered.slice(0, shown).map((psychologist) => (
        <PsychologistCard
          key={psychologist.id}
          psychologist={psychologist}
          seenLast={psychologist.id === seenId}
          now={now}
          onPress={() => navigate('Slots', { psychologistId: psychologist.id, moving })}
        />
      ))}
      {ordered.length > shown && (
        <Button
          variant="outline"
          label={t('directory.more')}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </>
  );
}
