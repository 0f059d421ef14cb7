import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../components/account/useSignOut';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { navigate } from '../../navigation/navigate';
import { useUser } from '../../services/account';
import { AppearanceGroup } from './AppearanceGroup';
import { NameRow } from './NameRow';
import { PracticeGroup } from './PracticeGroup';
import { PrivacyGroup } from './PrivacyGroup';

export default function Settings(): ReactNode {
  const { t } = useTranslation('account');
  const isMember = useUser().role === 'member';
  const signOutEverywhere = useSignOut('everywhere');
  return (
    <Screen title={t('settings.title')}>
      <AppearanceGroup />
      {isMember && <PracticeGroup />}
      {isMember && <PrivacyGroup />}
      <MenuGroup caption={t('profile.account')}>
        <NameRow />
        <MenuRow
          icon="lock-outline"
          title={t('password.title')}
          onPress={() => navigate('ChangePassword')}
        />
        <MenuRow
          icon="devices"
          tone="secondary"
          title={t('signOut.everywhere.title')}
          onPress={signOutEverywhere}
        />
      </MenuGroup>
    </Screen>
  );
}
