import { chatApi } from '@respite/core/chat/chat-api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { goBack } from '../../navigation/navigate';
import { api } from '../../services/api';
import { refreshSummaries } from '../../services/chat/queries';

export function CloseButton({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation('chat');
  const close = useMutation({
    mutationFn: () => api.call(chatApi.close, { params: { id: conversationId } }),
    onSuccess: () => refreshSummaries().then(goBack),
  });

  async function ask() {
    const sure = await confirm({
      icon: 'archive-outline',
      title: t('close.title'),
      message: t('close.message'),
      confirmLabel: t('close.action'),
    });
    if (sure) close.mutate();
  }

  return (
    <IconButton
      icon="archive-outline"
      label={t('close.action')}
      disabled={close.isPending}
      onPress={ask}
    />
  );
}
