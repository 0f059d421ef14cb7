import type { Profile } from '@respite/core/booking/psychologist-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../Avatar';
import { Pill } from '../Pill';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { spokenLanguages } from './wording';

export function PsychologistSummary({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('booking');
  const { displayName, photoUrl, specialties, languages } = profile;
  return (
    <>
      <Row>
        <Avatar name={displayName} uri={photoUrl} size={60} />
        <Column gap="none" grow>
          <Text variant="h4">{displayName}</Text>
          <Text variant="small" color="secondary">
            {languages.length > 0
              ? t('speaks', { languages: spokenLanguages(profile) })
              : t('psychologist')}
          </Text>
        </Column>
      </Row>
      {specialties.length > 0 && (
        <Row gap="xs" wrap>
          {specialties.map((specialty) => (
            <Pill key={specialty} label={t(`specialties.${specialty}`)} />
          ))}
        </Row>
      )}
    </>
  );
}
