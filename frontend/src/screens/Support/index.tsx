import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NextAppointmentCard } from '../../components/booking/NextAppointmentCard';
import { CareGate } from '../../components/care/CareGate';
import { RecoveryOffer } from '../../components/care/RecoveryOffer';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { navigate } from '../../navigation/navigate';
import { refreshBooking } from '../../services/appointments';
import { EntryCard } from './EntryCard';

export default function Support(): ReactNode {
  const { t } = useTranslation('booking');
  const unread = useUnreadCount();
  return (
    <Screen title={t('support.title')} subtitle={t('support.private')} onRefresh={refreshBooking}>
      <CareGate>
        <RecoveryOffer />
        <NextAppointmentCard />
        <EntryCard
          art="chat"
          title={t('support.chat')}
          detail={t('support.chatDetail')}
          badge={unread > 0 ? t('support.unread', { count: unread }) : undefined}
          onPress={() => navigate('Chat')}
        />
        <EntryCard
          art="call"
          title={t('support.book')}
          detail={t('support.bookDetail')}
          onPress={() => navigate('Psychologists')}
        />
        <MenuGroup>
          <MenuRow
            icon="lifebuoy"
            tone="warning"
            title={t('support.emergency')}
            detail={t('support.emergencyDetail')}
            onPress={() => navigate('Emergency')}
          />
          <MenuRow
            icon="history"
            title={t('past.title')}
            onPress={() => navigate('PastAppointments')}
          />
        </MenuGroup>
      </CareGate>
    </Screen>
  );
}
