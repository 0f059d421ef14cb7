import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Point } from '../Point';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const SEEN = [
  ['roster', 'format-list-bulleted'],
  ['seats', 'seat-outline'],
  ['challenges', 'flag-checkered'],
] as const;

const NEVER_SEEN = ['joined', 'classes', 'care'] as const;

/** A new account agrees to these words. Changing their meaning needs a new `CONSENT_VERSION`. */
export function EmployerView(): ReactNode {
  const { t } = useTranslation('joining', { keyPrefix: 'employer' });
  return (
    <Column gap="lg">
      <Card tone="success">
        <Column gap="sm">
          <Text variant="label" color="success" heading={2}>
            {t('never')}
          </Text>
          {NEVER_SEEN.map((fact) => (
            <Row key={fact} gap="sm" align="flex-start">
              <Icon name="lock-outline" size={18} color="success" />
              <Text variant="small" style={{ flex: 1 }}>
                {t(fact)}
              </Text>
            </Row>
          ))}
        </Column>
      </Card>
      <Text variant="label" heading={2}>
        {t('only')}
      </Text>
      {SEEN.map(([fact, icon]) => (
        <Point key={fact} icon={icon} title={t(`${fact}.title`)} text={t(`${fact}.text`)} />
      ))}
      <Text variant="caption" color="secondary">
        {t('others')}
      </Text>
    </Column>
  );
}
