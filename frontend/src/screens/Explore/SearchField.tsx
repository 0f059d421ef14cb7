import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Input } from '../../components/TextField';

interface Props {
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('catalog');
  const clear = (
    <IconButton
      icon="close"
      color="secondary"
      label={t('explore.clearSearch')}
      onPress={() => onChange('')}
    />
  );
  return (
    <Column grow>
      <Input
        hideLabel
        role="searchbox"
        icon="magnify"
        label={t('explore.search')}
        placeholder={t('explore.placeholder')}
        value={value}
        onChangeText={onChange}
        maxLength={80}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        right={value ? clear : undefined}
      />
    </Column>
  );
}
