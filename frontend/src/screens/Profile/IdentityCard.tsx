import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useUser } from '../../services/account';

export function IdentityCard(): ReactNode {
  const { t } = useTranslation('account');
  const { firstName, email, role, companyName } = useUser();
  const isPractitioner = role === 'therapist' || role === 'psychologist';
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={firstName} size={64} />
        <Column gap="xs" grow>
          <Text variant="h2" numberOfLines={2}>
            {firstName}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={1}>
            {email}
          </Text>
          {isPractitioner && <Pill icon="hand-heart-outline" label={t(`profile.${role}`)} />}
          {companyName && (
            <Text variant="chip" numberOfLines={2}>
              {companyName}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
