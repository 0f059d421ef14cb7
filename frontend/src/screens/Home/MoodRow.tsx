import { type Mood, MOODS, sessionFor } from '@respite/core/catalog/recommendation';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { type IconName, IconTile } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePractice } from '../../hooks/usePractice';
import { navigate } from '../../navigation/navigate';
import { useCatalog } from '../../services/catalog';
import { space } from '../../theme';

const ICONS: Record<Mood, IconName> = {
  stressed: 'weather-lightning',
  scattered: 'weather-windy',
  sluggish: 'weather-fog',
  sleepless: 'weather-night',
};

/** Today's session holds all day, so this is the way to something for the present minute. */
export function MoodRow(): ReactNode {
  const { t } = useTranslation('catalog');
  const library = useCatalog().data;
  const practice = usePractice();
  const offers = useMemo(
    () =>
      MOODS.flatMap((mood) => {
        const session = library && sessionFor(library, practice, mood);
        return session ? { mood, session } : [];
      }),
    [library, practice],
  );
  if (offers.length === 0) return null;
  return (
    <Section title={t('home.moods')}>
      <Row gap="sm" wrap align="stretch">
        {offers.map(({ mood, session }) => (
          <Card
            key={mood}
            aria-label={`${t(`home.mood.${mood}`)}: ${session.title}`}
            onPress={() => navigate('Session', { sessionId: session.id })}
            style={styles.tile}
          >
            <IconTile name={ICONS[mood]} round />
            <Text variant="micro">{t(`home.mood.${mood}`)}</Text>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
