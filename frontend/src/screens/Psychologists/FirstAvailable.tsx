import type { Psychologist } from '@respite/core/booking/psychologist-api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BookingSheet } from '../../components/booking/BookingSheet';
import { nearMoment } from '../../components/booking/wording';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Gradient } from '../../device/Gradient';
import { radius, space, useTheme } from '../../theme';

interface Props {
  soonest: Psychologist | undefined;
  moving: string | undefined;
  now: number;
}

export function FirstAvailable({ soonest, moving, now }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const { gradients } = useTheme();
  // Frozen at the tap, so that a live change cannot swap what is being confirmed.
  const [chosen, setChosen] = useState<{ psychologist: Psychologist; start: string }>();
  const start = soonest?.nextSlot;
  return (
    <>
      {start && (
        <Touchable onPress={() => setChosen({ psychologist: soonest, start })}>
          <Gradient colors={gradients.signature} style={styles.card}>
            <Column gap="none" grow>
              <Text variant="chip" color="white">
                {t('directory.first')}
              </Text>
              <Text variant="h2" color="white">
                {nearMoment(start, now)}
              </Text>
              <Text variant="small" color="white">
                {t('with', { name: soonest.displayName })}
              </Text>
            </Column>
            <Icon name="arrow-right-circle" size={36} color="white" />
          </Gradient>
        </Touchable>
      )}
      {chosen && <BookingSheet {...chosen} moving={moving} onClose={() => setChosen(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 18,
    borderRadius: radius.card,
  },
});
