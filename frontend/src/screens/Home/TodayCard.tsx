import { isToday } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Cover } from '../../components/catalog/Cover';
import { PlayButton } from '../../components/catalog/PlayButton';
import { factsOf } from '../../components/catalog/wording';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePlay } from '../../hooks/usePlay';
import { useRecommendation } from '../../hooks/useRecommendation';
import { navigate } from '../../navigation/navigate';
import { useSessionHistory } from '../../services/progress';
import { radius, space } from '../../theme';

const COVER_HEIGHT = 168;
const PLAY_SIZE = 60;

export function TodayCard(): ReactNode {
  const { t } = useTranslation('catalog');
  const recommendation = useRecommendation();
  const play = usePlay(recommendation?.session);
  const history = useSessionHistory();
  if (!recommendation) return <Skeleton height={310} />;
  const { session, reason } = recommendation;
  const completedAt = history.get(session.id)?.lastCompletedAt;
  const done = completedAt ? isToday(completedAt) : false;
  const why = t(`home.reason.${reason}`);
  const facts = factsOf(t, session);
  return (
    <Section title={t(reason === 'first' ? 'home.firstClass' : 'home.today')}>
      <Card style={styles.card}>
        <Touchable
          aria-label={[done && t('home.doneToday'), why, session.title, facts]
            .filter(Boolean)
            .join(', ')}
          onPress={() => navigate('Session', { sessionId: session.id })}
          style={styles.card}
        >
          <Cover item={session} iconSize={64} style={styles.cover}>
            {done && (
              <View style={styles.badge}>
                <Pill tone="success" icon="check-circle" label={t('home.doneToday')} />
              </View>
            )}
          </Cover>
          <Column gap="none" style={styles.words}>
            <Text variant="chip" color="brand">
              {why}
            </Text>
            <Text variant="h3" numberOfLines={2}>
              {session.title}
            </Text>
            <Text variant="small" color="secondary">
              {facts}
            </Text>
          </Column>
        </Touchable>
        <View style={styles.play}>
          <PlayButton title={session.title} size={PLAY_SIZE} onPress={() => play(session)} />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderRadius: radius.cover },
  cover: {
    height: COVER_HEIGHT,
    borderRadius: 0,
    borderTopLeftRadius: radius.cover,
    borderTopRightRadius: radius.cover,
  },
  badge: { position: 'absolute', top: space.md, left: space.md },
  words: { padding: space.lg, paddingRight: PLAY_SIZE + space.xxl },
  play: {
    position: 'absolute',
    top: COVER_HEIGHT,
    bottom: 0,
    right: space.lg,
    justifyContent: 'center',
  },
});
