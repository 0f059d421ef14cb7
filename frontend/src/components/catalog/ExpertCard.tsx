import type { Expert } from '@respite/core/catalog/entities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export function ExpertCard({ expert }: { expert: Expert | undefined }): ReactNode {
  const { t } = useTranslation('catalog');
  if (!expert) return null;
  return (
    <Card>
      <Row>
        <Avatar name={expert.displayName} uri={expert.photoUrl} />
        <Column gap="none" grow>
          <Text variant="caption" color="secondary">
            {t('createdBy')}
          </Text>
          <Text variant="h4">{expert.displayName}</Text>
        </Column>
      </Row>
      {expert.bio ? (
        <Text variant="small" color="secondary">
          {expert.bio}
        </Text>
      ) : null}
    </Card>
  );
}
