import type { Availability, WindowKind } from '@respite/core/booking/availability-api';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shortDay, shortMoment } from '../../components/booking/wording';
import { IconButton } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Section } from '../../components/Section';
import { formatTime } from '../../device/locale';
import { useScheduleEdit } from './useScheduleEdit';
import { WindowSheet } from './WindowSheet';

const atMidnight = (moment: string): boolean => +startOfDay(moment) === Date.parse(moment);

interface Props {
  kind: WindowKind;
  windows: Availability[];
}

export function WindowList({ kind, windows }: Props): ReactNode {
  const { t } = useTranslation(['psychologist', 'booking']);
  const [adding, setAdding] = useState(false);
  const edit = useScheduleEdit();

  function labelOf({ start, end }: Availability): string {
    const last = Date.parse(end) - 1;
    const oneDay = isSameDay(start, last);
    if (!atMidnight(start) || !atMidnight(end)) {
      const to = oneDay ? formatTime(end) : shortMoment(end);
      return t('booking:range', { from: shortMoment(start), to });
    }
    if (oneDay) return t('window.allDay', { day: shortDay(start) });
    return t('booking:range', { from: shortDay(start), to: shortDay(last) });
  }

  async function remove(window: Availability) {
    const sure = await confirm({
      icon: 'trash-can-outline',
      title: t('window.remove', { window: labelOf(window) }),
      message: t(`window.${kind}.removal`),
      confirmLabel: t('window.removeYes'),
    });
    if (sure) edit.mutate({ remove: window.id });
  }

  return (
    <Section title={t(`window.${kind}.title`)}>
      <MenuGroup>
        {windows
          .filter((window) => window.kind === kind)
          .map((window) => (
            <MenuRow
              key={window.id}
              title={labelOf(window)}
              right={
                <IconButton
                  icon="trash-can-outline"
                  color="secondary"
                  label={t('window.remove', { window: labelOf(window) })}
                  onPress={() => remove(window)}
                  style={{ margin: -10 }}
                />
              }
            />
          ))}
        <MenuRow
          icon={kind === 'extra' ? 'clock-plus-outline' : 'beach'}
          title={t(`window.${kind}.add`)}
          detail={t(`window.${kind}.detail`)}
          onPress={() => setAdding(true)}
        />
      </MenuGroup>
      {adding && <WindowSheet kind={kind} onClose={() => setAdding(false)} />}
    </Section>
  );
}
