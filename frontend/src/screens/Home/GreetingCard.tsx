import { dayPartOf } from '@respite/core/catalog/recommendation';
import { format, parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { WeekStrip } from '../../components/progress/WeekStrip';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../services/account';
import { space } from '../../theme';
import { StreakBadge } from './StreakBadge';

const currentDayPart = () => dayPartOf(new Date().getHours());

export function GreetingCard(): ReactNode {
  const { t } = useTranslation('catalog');
  const { firstName } = useUser();
  const today = useToday();
  const [dayPart, setDayPart] = useState(currentDayPart);
  useOnForeground(() => setDayPart(currentDayPart()));
  return (
    <Card style={{ padding: space.lg }}>
      <Row>
        <Avatar name={firstName} size={48} />
        <Column gap="none" grow>
          <Text variant="h4" heading={1} numberOfLines={3}>
            {t(`home.${dayPart}`, { name: firstName })}
          </Text>
          <Text variant="caption" color="secondary">
            {format(parseISO(today), 'EEEE d MMMM')}
          </Text>
        </Column>
        <StreakBadge />
      </Row>
      <WeekStrip />
    </Card>
  );
}
