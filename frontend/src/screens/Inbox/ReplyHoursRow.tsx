import { chatApi, replyHours, type ReplyHours } from '@respite/core/chat/chat-api';
import { useMutation } from '@tanstack/react-query';
import { parse } from 'date-fns/parse';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { formatWeekdays, shortWeekdayName, WEEKDAYS } from '../../components/weekdays';
import { Chip } from '../../components/Chip';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { MomentField } from '../../components/MomentField';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { deviceZone, formatTime } from '../../device/locale';
import { api } from '../../services/api';
import { chatKeys, useReplyHours } from '../../services/chat/queries';
import { queryClient } from '../../services/queryClient';

const clockTime = (time: string): string => formatTime(parse(time, 'HH:mm', new Date()));

function ReplyHoursSheet({
  saved,
  onClose,
}: {
  saved: ReplyHours;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const [hours, setHours] = useState({ ...saved, timezone: deviceZone() });
  const { weekdays, timezone } = hours;
  const fault = replyHours.safeParse(hours).error?.issues[0]?.message;
  const change = (part: Partial<ReplyHours>) => setHours({ ...hours, ...part });
  const toggle = (day: number) =>
    change({
      weekdays: weekdays.includes(day)
        ? weekdays.filter((each) => each !== day)
        : [...weekdays, day],
    });
  const save = useMutation({
    mutationFn: () => api.call(chatApi.setReplyHours, { body: hours }),
    onSuccess(stored) {
      queryClient.setQueryData(chatKeys.replyHours, stored);
      onClose();
    },
  });
  return (
    <Sheet
      visible
      title={t('hours.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          disabled={Boolean(fault)}
          busy={save.isPending}
          onPress={() => save.mutate()}
        />
      }
    >
      <Text variant="small" color="secondary">
        {t('hours.explanation', { timezone })}
      </Text>
      <Row wrap gap="xs">
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            label={shortWeekdayName(day)}
            selected={weekdays.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
      <MomentField
        mode="time"
        label={t('hours.from')}
        value={hours.from}
        onChange={(from) => change({ from })}
      />
      <MomentField
        mode="time"
        label={t('hours.to')}
        value={hours.to}
        onChange={(to) => change({ to })}
      />
      <FieldError message={fault} />
    </Sheet>
  );
}

export function ReplyHoursRow(): ReactNode {
  const { t } = useTranslation('chat');
  const { data: saved } = useReplyHours();
  const [editing, setEditing] = useState(false);
  if (!saved) return null;
  const [from, to] = [clockTime(saved.from), clockTime(saved.to)];
  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="clock-outline"
          title={t('hours.title')}
          detail={t('hours.summary', { days: formatWeekdays(saved.weekdays), from, to })}
          onPress={() => setEditing(true)}
        />
      </MenuGroup>
      {editing && <ReplyHoursSheet saved={saved} onClose={() => setEditing(false)} />}
    </>
  );
}
