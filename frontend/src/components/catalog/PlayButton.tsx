import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button';

export function PlayButton({
  title,
  onPress,
  size,
}: {
  title: string;
  onPress: () => void;
  size?: number;
}): ReactNode {
  const { t } = useTranslation('catalog');
  return (
    <IconButton
      icon="play"
      label={t('playTitled', { title })}
      color="onBrand"
      fill="brand"
      size={size}
      onPress={onPress}
    />
  );
}
