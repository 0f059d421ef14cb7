import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../device/locale';
import { navigate } from '../../navigation/navigate';
import { useDayCompletions } from '../../services/progress';
import { MenuGroup, MenuRow } from '../Menu';
import { QueryView } from '../QueryView';
import { Sheet } from '../Sheet';
import { Skeleton } from '../Skeleton';

export function DaySheet({ date, onClose }: { date: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('progress');
  const completions = useDayCompletions(date);
  function open(sessionId: string) {
    onClose();
    navigate('Session', { sessionId });
  }
  return (
    <Sheet visible title={format(parseISO(date), 'EEEE d MMMM')} onClose={onClose}>
      <QueryView query={completions} skeleton={<Skeleton height={64} />}>
        {(items) => (
          <MenuGroup>
            {items.map(({ sessionId, title, completedAt, minutes }) => (
              <MenuRow
                key={completedAt}
                icon="check"
                tone="success"
                title={title}
                detail={t('calendar.completion', {
                  time: formatTime(completedAt),
                  count: minutes,
                })}
                onPress={() => open(sessionId)}
              />
            ))}
          </MenuGroup>
        )}
      </QueryView>
    </Sheet>
  );
}
