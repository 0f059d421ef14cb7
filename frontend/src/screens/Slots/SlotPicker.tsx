import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { partOfDay, PARTS_OF_DAY, slotsByDay } from '../../components/booking/choices';
import { DayStrip } from '../../components/booking/DayStrip';
import { fullDay, nearMoment } from '../../components/booking/wording';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServerNow } from '../../hooks/useServerNow';
import { PartOfDay } from './PartOfDay';

interface Props {
  slots: string[];
  onChoose: (start: string) => void;
}

export function SlotPicker({ slots, onChoose }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const now = useServerNow(60_000);
  const days = slotsByDay(slots, now);
  // It stays when its last slot is taken, so that another day's times never slide under a finger.
  const [selected, setSelected] = useState(() => new Date(slots[0] ?? now));
  const ofDay = days.find(({ day }) => day.toDateString() === selected.toDateString())?.slots ?? [];
  const next = slots.find((start) => Date.parse(start) > +selected) ?? slots[0];
  return (
    <Section title={fullDay(selected)}>
      <DayStrip
        days={days.map((entry) => ({ day: entry.day, count: entry.slots.length }))}
        describe={(count) => t('freeSlots', { count })}
        selected={selected}
        today={now}
        onSelect={setSelected}
      />
      {PARTS_OF_DAY.map((part) => (
        <PartOfDay
          key={part}
          part={part}
          slots={ofDay.filter((start) => partOfDay(start) === part)}
          onChoose={onChoose}
        />
      ))}
      {ofDay.length === 0 && next && (
        <Column align="center" style={{ paddingVertical: 20 }}>
          <Text color="secondary">{t('slots.noneThatDay')}</Text>
          <Button
            compact
            variant="outline"
            label={t('nextFree', { when: nearMoment(next, now) })}
            onPress={() => setSelected(new Date(next))}
          />
        </Column>
      )}
    </Section>
  );
}
