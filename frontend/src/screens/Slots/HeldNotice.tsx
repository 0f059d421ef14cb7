import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { upcomingOf } from '../../components/booking/choices';
import { shortMoment } from '../../components/booking/wording';
import { Notice } from '../../components/Notice';
import { useServerNow } from '../../hooks/useServerNow';
import { useOwnAppointments } from '../../services/appointments';

export function HeldNotice({ moving }: { moving: string | undefined }): ReactNode {
  const { t } = useTranslation('booking');
  const held = upcomingOf(useOwnAppointments().data, useServerNow(60_000));
  if (!held) return null;
  const when = shortMoment(held.start);
  return <Notice message={t(held.id === moving ? 'slots.moving' : 'slots.held', { when })} />;
}
