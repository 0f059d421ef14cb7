import { callsApi } from '@respite/core/calls/calls-api';
import { callEvents } from '@respite/core/calls/signalling';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../services/account';
import { api } from '../../services/api';
import { useCatalog } from '../../services/catalog';
import { useSocketEvent } from '../../services/socket';
import { IconButton } from '../Button';
import { SessionRow } from '../catalog/SessionRow';

/** On the member's Home, until they put it away. */
export function SuggestedClassCard(): ReactNode {
  const { t } = useTranslation('call');
  const { careSealed } = useUser();
  const library = useCatalog().data;
  const { data, refetch } = useQuery({
    queryKey: ['suggestion'],
    queryFn: () => api.call(callsApi.mySuggestion),
    enabled: !careSealed,
  });
  useSocketEvent(callEvents.suggested, () => void refetch());
  const dismiss = useMutation({
    mutationFn: () => api.call(callsApi.dismissSuggestion),
    onSuccess: () => refetch(),
  });
  const suggestion = careSealed ? undefined : data?.suggestion;
  const session = suggestion && library?.sessionById.get(suggestion.sessionId);
  if (!session) return null;
  return (
    <SessionRow
      accent
      session={session}
      overline={t('suggestion.from', { name: suggestion.psychologistName })}
      right={
        <IconButton
          icon="close"
          label={t('suggestion.dismiss')}
          color="secondary"
          onPress={() => dismiss.mutate()}
        />
      }
    />
  );
}
