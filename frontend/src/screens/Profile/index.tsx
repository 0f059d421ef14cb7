import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../components/account/useSignOut';
import { IconButton } from '../../components/Button';
import { HealthConnection } from '../../components/challenge/HealthConnection';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { MonthCalendar } from '../../components/progress/MonthCalendar';
import { StreakCard } from '../../components/progress/StreakCard';
import { Screen } from '../../components/Screen';
import { navigate } from '../../navigation/navigate';
import { useUser } from '../../services/account';
import { IdentityCard } from './IdentityCard';
import { RefusedCompletions } from './RefusedCompletions';
import { ReminderRow } from './ReminderRow';
import { Totals } from './Totals';

export default function Profile(): ReactNode {
  const { t } = useTranslation(['account', 'joining', 'emergency']);
  const isMember = useUser().role === 'member';
  const signOut = useSignOut('here');
  return (
    <Screen
      title={t('profile.title')}
      right={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigate('Settings')}
        />
      }
    >
      <IdentityCard />
      {isMember && (
        <>
          <RefusedCompletions />
          <StreakCard />
          <Totals />
          <MonthCalendar />
          <MenuGroup caption={t('profile.practice')}>
            <ReminderRow />
            <MenuRow
              icon="tray-arrow-down"
              title={t('profile.downloads')}
              onPress={() => navigate('Downloads')}
            />
          </MenuGroup>
          <HealthConnection />
        </>
      )}
      <MenuGroup caption={t('profile.privacy')}>
        {isMember && (
          <MenuRow
            icon="shield-lock-outline"
            tone="success"
            title={t('joining:steps.consent.title')}
            onPress={() => navigate('Privacy')}
          />
        )}
        <MenuRow
          icon="lifebuoy"
          tone="warning"
          title={t('emergency:title')}
          onPress={() => navigate('Emergency')}
        />
      </MenuGroup>
      <MenuGroup caption={t('profile.account')}>
        <MenuRow
          icon="cog-outline"
          title={t('profile.moreSettings')}
          onPress={() => navigate('Settings')}
        />
        <MenuRow icon="logout" tone="secondary" title={t('signOut.here.title')} onPress={signOut} />
        <MenuRow
          icon="trash-can-outline"
          tone="error"
          title={t('deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </MenuGroup>
    </Screen>
  );
}
