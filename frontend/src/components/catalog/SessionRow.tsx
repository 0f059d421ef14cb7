import type { Session } from '@respite/core/catalog/entities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigate } from '../../navigation/navigate';
import { ListingRow, type ListingRowProps } from './ListingRow';
import { factsOf } from './wording';

interface Props extends Partial<ListingRowProps> {
  session: Session;
  /** The topic that the screen already names. */
  under?: string;
}

/** Opens the session's detail, unless given another `onPress`. */
export function SessionRow({ session, under, ...row }: Props): ReactNode {
  const { t } = useTranslation('catalog');
  return (
    <ListingRow
      item={session}
      facts={factsOf(t, session, under)}
      onPress={() => navigate('Session', { sessionId: session.id })}
      {...row}
    />
  );
}
