import { pathOf, sessionToContinue } from '@respite/core/catalog/next-class';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButton } from '../../components/catalog/PlayButton';
import { SessionRow } from '../../components/catalog/SessionRow';
import { Section } from '../../components/Section';
import { usePlay } from '../../hooks/usePlay';
import { usePractice } from '../../hooks/usePractice';
import { useCatalog } from '../../services/catalog';
import { useSessionHistory } from '../../services/progress';

export function ContinueSection(): ReactNode {
  const { t } = useTranslation('catalog');
  const play = usePlay();
  const library = useCatalog().data;
  const practice = usePractice();
  const playedIds = [...useSessionHistory()]
    .sort(([, a], [, b]) => b.lastPlayedAt.localeCompare(a.lastPlayedAt))
    .map(([sessionId]) => sessionId);
  const session = library && sessionToContinue(library, playedIds, practice);
  if (!session) return null;
  const path = pathOf(library, session);
  const title = library.programById.get(session.programId ?? '')?.title ?? session.topic;
  return (
    <Section title={t('continue')}>
      <SessionRow
        session={session}
        under={session.topic}
        overline={t('home.place', { title, place: path.indexOf(session) + 1, total: path.length })}
        right={<PlayButton title={session.title} onPress={() => play(session)} />}
      />
    </Section>
  );
}
