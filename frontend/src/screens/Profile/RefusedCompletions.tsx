import { useMutation } from '@tanstack/react-query';
import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { toast } from '../../components/toast';
import { sendPractice } from '../../services/practiceQueue';
import { store, useAppSelector } from '../../store';
import { completionRemoved, type QueuedCompletion } from '../../store/player';

function Refused({ item, reason }: { item: QueuedCompletion; reason: string }): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const retry = useMutation({ mutationFn: sendPractice });
  const onSuccess = (): void => {
    if (store.getState().player.queue.includes(item)) toast.info(t('refused.stillRefused'));
  };

  async function remove(): Promise<void> {
    const agreed = await confirm({
      icon: 'delete-outline',
      title: t('refused.removeQuestion'),
      message: t('refused.removeMessage'),
      confirmLabel: t('refused.removeConfirm'),
      destructive: true,
    });
    if (agreed) store.dispatch(completionRemoved(item));
  }

  const day = format(parseISO(item.localDate), 'd MMMM');
  return (
    <Notice
      icon="cloud-alert-outline"
      message={t('refused.notice', { title: item.title, day, reason })}
    >
      <Row gap="sm" wrap>
        <Button
          compact
          variant="outline"
          label={t('common:retry')}
          busy={retry.isPending}
          onPress={() => retry.mutate(undefined, { onSuccess })}
        />
        <Button compact variant="text" label={t('refused.remove')} onPress={remove} />
      </Row>
    </Notice>
  );
}

export function RefusedCompletions(): ReactNode {
  return useAppSelector((state) => state.player.queue).map((item) =>
    item.refusal ? <Refused key={item.completedAt} item={item} reason={item.refusal} /> : null,
  );
}
