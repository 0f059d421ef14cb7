import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useConversations } from '../../services/chat/queries';
import { ReplyHoursRow } from './ReplyHoursRow';
import { ThreadCard } from './ThreadCard';

export default function Inbox(): ReactNode {
  const { t } = useTranslation('chat');
  const query = useConversations();
  return (
    <Screen title={t('inbox.title')} subtitle={t('inbox.subtitle')} onRefresh={query.refetch}>
      <ReplyHoursRow />
      <QueryView query={query}>
        {(threads) =>
          threads.length > 0 ? (
            threads.map((thread) => <ThreadCard key={thread.id} thread={thread} />)
          ) : (
            <EmptyState
              icon="inbox-outline"
              title={t('inbox.emptyTitle')}
              message={t('inbox.emptyMessage')}
            />
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('inbox.more')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
