import { callsApi } from '@respite/core/calls/calls-api';
import type { Library } from '@respite/core/catalog/library';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogSearch } from '../../hooks/useCatalogSearch';
import { api } from '../../services/api';
import { useCatalog } from '../../services/catalog';
import { Button } from '../Button';
import { SessionRow } from '../catalog/SessionRow';
import { Icon } from '../Icon';
import { QueryView } from '../QueryView';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Input } from '../TextField';
import { toast } from '../toast';

/** The rest are a search away. */
const MOST_SHOWN = 40;

function Choices({
  library,
  onChoose,
}: {
  library: Library;
  onChoose: (sessionId: string) => void;
}): ReactNode {
  const { t } = useTranslation('call');
  const [query, setQuery] = useState('');
  const found = useCatalogSearch(library, query) ?? library.sessions;
  const sessions = found
    .flatMap(({ id }) => library.sessionById.get(id) ?? [])
    .slice(0, MOST_SHOWN);
  return (
    <>
      <Input
        hideLabel
        icon="magnify"
        label={t('suggestion.search')}
        placeholder={t('suggestion.search')}
        value={query}
        onChangeText={setQuery}
      />
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} onPress={() => onChoose(session.id)} />
      ))}
      {sessions.length === 0 && <Text color="secondary">{t('suggestion.none')}</Text>}
    </>
  );
}

/** For the psychologist, once both have joined. */
export function SuggestClassButton({ appointmentId }: { appointmentId: string }): ReactNode {
  const { t } = useTranslation('call');
  const [choosing, setChoosing] = useState(false);
  const params = { id: appointmentId };
  const catalog = useCatalog();
  const { data, refetch } = useQuery({
    queryKey: ['suggestion', appointmentId],
    queryFn: () => api.call(callsApi.suggested, { params }),
  });
  const suggest = useMutation({
    mutationFn: (sessionId: string) => api.call(callsApi.suggest, { params, body: { sessionId } }),
    async onSuccess() {
      await refetch();
      setChoosing(false);
      toast.success(t('suggestion.sent'));
    },
  });
  const suggested = data?.sessionId ? catalog.data?.sessionById.get(data.sessionId) : undefined;
  const choose = () => setChoosing(true);
  return (
    <>
      {suggested ? (
        <SessionRow
          session={suggested}
          overline={t('suggestion.current')}
          right={<Icon name="pencil-outline" size={20} color="secondary" />}
          onPress={choose}
        />
      ) : (
        <Button icon="yoga" label={t('suggestion.action')} onPress={choose} />
      )}
      <Sheet visible={choosing} title={t('suggestion.action')} onClose={() => setChoosing(false)}>
        <Text variant="small" color="secondary">
          {t('suggestion.explanation')}
        </Text>
        <QueryView query={catalog}>
          {(library) => <Choices library={library} onChoose={suggest.mutate} />}
        </QueryView>
      </Sheet>
    </>
  );
}
