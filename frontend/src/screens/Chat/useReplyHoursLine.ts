import type { Conversation } from '@respite/core/chat/chat-api';
import { getISODay } from 'date-fns/getISODay';
import { useTranslation } from 'react-i18next';
import { formatWeekdays } from '../../components/weekdays';
import { formatTime } from '../../device/locale';

/** The days and hours as they fall in the device's zone, which may not be the therapist's. */
export function useReplyHoursLine(windows: Conversation['replyWindows'] = []): string | undefined {
  const { t } = useTranslation('chat');
  const [next] = windows;
  const days = formatWeekdays(windows.map(({ start }) => getISODay(start)));
  return next && t('replies', { days, from: formatTime(next.start), to: formatTime(next.end) });
}
