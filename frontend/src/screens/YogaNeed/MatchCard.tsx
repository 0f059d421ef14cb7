import type { Match } from '@respite/core/catalog/need';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButton } from '../../components/catalog/PlayButton';
import { SessionRow } from '../../components/catalog/SessionRow';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlay } from '../../hooks/usePlay';

/** The answer, which stays in view and follows every choice. */
export function MatchCard({ match }: { match: Match | undefined }): ReactNode {
  const { t } = useTranslation('catalog');
  const play = usePlay(match?.session);
  useAnnouncement(match ? `${t('need.match')}: ${match.session.title}` : t('yoga.noneFits'));
  if (!match) return <Notice tone="secondary" message={t('yoga.noneFits')} />;
  const { session, shortfalls } = match;
  return (
    <Column gap="sm" aria-live="polite">
      {shortfalls.length > 0 && (
        <Text variant="caption" color="secondary" center>
          {shortfalls.map((shortfall) => t(`need.${shortfall}`)).join(' ')}
        </Text>
      )}
      <SessionRow
        accent
        session={session}
        overline={t(shortfalls.length > 0 ? 'need.closest' : 'need.match')}
        right={<PlayButton title={session.title} size={52} onPress={() => play(session)} />}
      />
    </Column>
  );
}
