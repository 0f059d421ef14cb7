import type { Session } from '@respite/core/catalog/entities';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Cover } from '../../components/catalog/Cover';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles, space } from '../../theme';

function holdOf(t: TFunction<'catalog'>, holdSec: number): string {
  const whole = Math.round(holdSec);
  const [minutes, seconds] = [Math.floor(whole / 60), whole % 60];
  return [minutes && t('minutes', { count: minutes }), seconds && t('seconds', { count: seconds })]
    .filter(Boolean)
    .join(' ');
}

export function PoseList({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('catalog');
  const styles = useStyles();
  const { chapters, category, durationSec } = session;
  if (chapters.length === 0) return null;
  const heading = category === 'yoga' ? 'poses' : category === 'fitness' ? 'moves' : 'chapters';
  return (
    <Section title={t(`session.${heading}`)}>
      <Card role="list" style={styles.card}>
        {chapters.map(({ startSec, title, easier, pictureUrl }, at) => (
          <Row
            key={startSec}
            role="listitem"
            accessible
            style={[styles.pose, at > 0 && styles.ruled]}
          >
            {pictureUrl ? (
              <Cover item={{ ...session, coverUrl: pictureUrl }} style={styles.frame} />
            ) : null}
            <Column gap="xs" grow>
              <Row gap="sm" align="baseline">
                <Text variant="label" style={styles.title}>
                  {title}
                </Text>
                <Text variant="chip" color="brand">
                  {holdOf(t, (chapters[at + 1]?.startSec ?? durationSec) - startSec)}
                </Text>
              </Row>
              {easier ? (
                <Text variant="caption" color="secondary">
                  {t('session.easier', { option: easier })}
                </Text>
              ) : null}
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: space.xs, paddingHorizontal: space.md },
  pose: { paddingVertical: 10 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  frame: { width: 84, height: 63 },
  title: { flex: 1 },
}));
