import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { haptics } from '../../device/haptics';
import { formatTime } from '../../device/locale';
import { makeStyles, radius, space } from '../../theme';

const ICONS = {
  night: 'weather-night',
  morning: 'weather-sunset-up',
  afternoon: 'white-balance-sunny',
  evening: 'weather-sunset-down',
} as const;

interface Props {
  part: keyof typeof ICONS;
  slots: string[];
  onChoose: (start: string) => void;
}

export function PartOfDay({ part, slots, onChoose }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const styles = useStyles();
  if (slots.length === 0) return null;
  return (
    <Column gap="xs" role="group" aria-label={t(`slots.${part}`)} style={styles.part}>
      <Row gap="sm">
        <Icon name={ICONS[part]} size={18} color="secondary" />
        <Text variant="chip" color="secondary" heading={3}>
          {t(`slots.${part}`)}
        </Text>
      </Row>
      <Row gap="none" wrap style={styles.grid}>
        {slots.map((start) => (
          <View key={start} style={styles.cell}>
            <Touchable
              style={styles.slot}
              onPress={() => {
                haptics.tap();
                onChoose(start);
              }}
            >
              <Text variant="label" color="brand" center>
                {formatTime(start)}
              </Text>
            </Touchable>
          </View>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  part: { marginTop: space.xs },
  grid: { marginHorizontal: -space.xs },
  cell: { minWidth: '33.3%', padding: space.xs },
  slot: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
