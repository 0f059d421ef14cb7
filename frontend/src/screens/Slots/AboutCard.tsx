import type { Profile } from '@respite/core/booking/psychologist-api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PsychologistSummary } from '../../components/booking/PsychologistSummary';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { space } from '../../theme';

const SHORT_BIO = 140;

export function AboutCard({ psychologist }: { psychologist: Profile }): ReactNode {
  const { t } = useTranslation('booking');
  const { bio } = psychologist;
  const [opened, setOpened] = useState(false);
  const folded = !opened && bio.length > SHORT_BIO;
  return (
    <Card>
      <PsychologistSummary profile={folded ? { ...psychologist, specialties: [] } : psychologist} />
      {bio ? (
        <Text variant="small" color="secondary" numberOfLines={folded ? 2 : undefined}>
          {bio}
        </Text>
      ) : null}
      {folded && (
        <Button
          variant="text"
          label={t('slots.readMore')}
          onPress={() => setOpened(true)}
          style={{ alignSelf: 'flex-start', marginLeft: -space.lg, marginVertical: -space.md }}
        />
      )}
    </Card>
  );
}
