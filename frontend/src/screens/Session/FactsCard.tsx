import type { Session } from '@respite/core/catalog/entities';
import { isMovement } from '@respite/core/catalog/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { dotted } from '../../components/catalog/wording';
import { type IconName, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme';

interface Fact {
  name: 'props' | 'objective' | 'areas' | 'traits' | 'caution';
  icon: IconName;
  value: string | null;
  tone?: Tone;
}

export function FactsCard({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('catalog');
  const { props, objective, areas, traits, caution } = session;
  const noProps = isMovement(session) ? t('session.noProps') : null;
  const facts: Fact[] = [
    { name: 'props', icon: 'bag-personal-outline', value: dotted(...props) || noProps },
    { name: 'objective', icon: 'flag-outline', value: objective },
    { name: 'areas', icon: 'target', value: dotted(...areas.map((area) => t(`area.${area}`))) },
    {
      name: 'traits',
      icon: 'check-all',
      value: dotted(...traits.map((trait) => t(`trait.${trait}`))),
    },
    { name: 'caution', icon: 'hand-heart-outline', value: caution, tone: 'warning' },
  ];
  const known = facts.filter(({ value }) => value);
  if (known.length === 0) return null;
  return (
    <Card>
      {known.map(({ name, icon, value, tone }) => (
        <Row key={name} accessible align="flex-start">
          <IconTile name={icon} tone={tone} size={38} />
          <Column gap="none" grow>
            <Text variant="chip">{t(`session.${name}`)}</Text>
            <Text variant="small" color="secondary">
              {value}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
