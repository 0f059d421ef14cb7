import { meApi } from '@respite/core/accounts/me-api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { RecoveryCodeCard } from '../../components/care/RecoveryCodeCard';
import { confirm } from '../../components/confirm';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { navigate } from '../../navigation/navigate';
import { useUser } from '../../services/account';
import { api } from '../../services/api';
import { useCreateRecoveryCode } from '../../services/care';

export function PrivacyGroup(): ReactNode {
  const { t } = useTranslation('account');
  const { privateEmail, pendingPrivateEmail, hasRecoveryCode, careSealed } = useUser();
  const createCode = useCreateRecoveryCode();
  const download = useMutation({
    mutationFn: async () => Linking.openURL((await api.call(meApi.exportLink)).url),
  });

  async function replaceCode() {
    const question = {
      title: t('recovery.replaceQuestion'),
      message: t('recovery.replaceMessage'),
      confirmLabel: t('recovery.replace'),
    };
    if (!hasRecoveryCode || (await confirm({ icon: 'key-outline', ...question })))
      createCode.mutate();
  }

  if (careSealed) {
    return (
      <MenuGroup caption={t('settings.privacy')}>
        <MenuRow
          icon="shield-lock-outline"
          tone="warning"
          title={t('sealed.title')}
          detail={t('sealed.detail')}
          onPress={() => navigate('Support')}
        />
      </MenuGroup>
    );
  }
  return (
    <>
      <MenuGroup caption={t('settings.privacy')}>
        <MenuRow
          icon="email-lock-outline"
          tone="success"
          title={t('privateAddress.title')}
          detail={
            pendingPrivateEmail
              ? t('privateAddress.pending', { email: pendingPrivateEmail })
              : (privateEmail ?? t('privateAddress.none'))
          }
          onPress={() => navigate('PrivateAddress')}
        />
        {!privateEmail && (
          <MenuRow
            icon="key-outline"
            tone="success"
            title={t('recovery.title')}
            detail={t('recovery.detail')}
            onPress={replaceCode}
          />
        )}
        <MenuRow
          icon="file-download-outline"
          tone="success"
          title={t('settings.export')}
          detail={t('settings.exportDetail')}
          onPress={() => download.mutate()}
        />
      </MenuGroup>
      <RecoveryCodeCard />
    </>
  );
}
