import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { haptics } from '../../device/haptics';
import { addMark, useMarks } from '../../services/marks';

export function FavouriteButton({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation('catalog');
  const favourite = useMarks().favouriteIds.includes(sessionId);
  return (
    <IconButton
      role="checkbox"
      aria-checked={favourite}
      label={t('favourite')}
      icon={favourite ? 'heart' : 'heart-outline'}
      color={favourite ? 'brand' : 'text'}
      onPress={() => {
        haptics.tap();
        addMark({ sessionId, favourite: !favourite });
      }}
    />
  );
}
