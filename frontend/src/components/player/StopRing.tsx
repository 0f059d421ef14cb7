import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { IconButton } from '../Button';
import { ProgressRing } from '../Progress';

interface Props {
  value: number;
  label: string;
  onPress: () => void;
}

/** A download's progress, around the button that cancels it. */
export function StopRing({ value, label, onPress }: Props): ReactNode {
  const { t } = useTranslation('player');
  return (
    <View>
      <ProgressRing value={value} label={t('downloads.downloading')} size={layout.touch} />
      <IconButton
        icon="stop"
        color="brand"
        label={label}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
