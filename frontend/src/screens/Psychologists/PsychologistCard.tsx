import type { Psychologist } from '@respite/core/booking/psychologist-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PsychologistSummary } from '../../components/booking/PsychologistSummary';
import { nearMoment } from '../../components/booking/wording';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles, space } from '../../theme';

interface Props {
  psychologist: Psychologist;
  seenLast: boolean;
  now: number;
  onPress: () => void;
}

export function PsychologistCard({ psychologist, seenLast, now, onPress }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const styles = useStyles();
  const { bio, nextSlot } = psychologist;
  const ink = nextSlot ? 'brand' : 'secondary';
  return (
    <Card onPress={onPress}>
      {seenLast && <Pill tone="success" icon="history" label={t('directory.seenLast')} />}
      <PsychologistSummary profile={psychologist} />
      {bio ? (
        <Text variant="small" color="secondary" numberOfLines={2}>
          {bio}
        </Text>
      ) : null}
      <Row gap="sm" style={styles.next}>
        <Icon name="calendar-clock-outline" size={18} color={ink} />
        <Text variant="label" color={ink} style={styles.words}>
          {nextSlot ? t('nextFree', { when: nearMoment(nextSlot, now) }) : t('directory.full')}
        </Text>
        <Icon name="chevron-right" size={20} color="secondary" />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  next: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  words: { flex: 1 },
}));
