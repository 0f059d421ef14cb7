import type { Session } from '@respite/core/catalog/entities';
import { isMovement } from '@respite/core/catalog/library';
import { nextAfter } from '@respite/core/catalog/next-class';
import { FEELS } from '@respite/core/catalog/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../hooks/usePractice';
import { useCatalog } from '../../services/catalog';
import { addMark } from '../../services/marks';
import { space } from '../../theme';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { PlayButton } from './PlayButton';
import { SessionRow } from './SessionRow';

/** Asks how a class with a level felt. Anything else is not asked about. */
export function DifficultyFeedback({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('catalog');
  const given = usePractice().feedback.find(({ sessionId }) => sessionId === session.id);
  if (!session.level || !isMovement(session)) return null;
  return (
    <Card style={{ gap: 6, paddingHorizontal: space.sm }}>
      <Text variant="h4" center>
        {t('after.question')}
      </Text>
      <Row wrap gap="sm" justify="center" role="radiogroup" aria-label={t('after.question')}>
        {FEELS.map((feel) => (
          <Chip
            key={feel}
            role="radio"
            label={t(`after.${feel}`)}
            selected={given?.feel === feel}
            onPress={() =>
              addMark({ sessionId: session.id, feel, givenAt: new Date().toISOString() })
            }
          />
        ))}
      </Row>
      <Text variant="caption" color="secondary" center>
        {t('after.private')}
      </Text>
    </Card>
  );
}

interface Props {
  session: Session;
  onPlay: (next: Session) => void;
}

/** For the end of a class: how it felt, and the next class, which follows the answer. */
export function AfterClass({ session, onPlay }: Props): ReactNode {
  const { t } = useTranslation('catalog');
  const library = useCatalog().data;
  const practice = usePractice();
  const next = library && nextAfter(library, session, practice);
  return (
    <Column style={{ alignSelf: 'stretch' }}>
      <DifficultyFeedback session={session} />
      {next && (
        <Column aria-live="polite">
          <SessionRow
            session={next.session}
            overline={t(`suggestion.${next.reason}`)}
            onPress={() => onPlay(next.session)}
            right={<PlayButton title={next.session.title} onPress={() => onPlay(next.session)} />}
          />
        </Column>
      )}
    </Column>
  );
}
