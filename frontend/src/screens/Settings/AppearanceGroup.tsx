import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuGroup } from '../../components/Menu';
import { Segments } from '../../components/Segments';
import { useAppDispatch, useAppSelector } from '../../store';
import { preferencesChanged } from '../../store/preferences';
import { space } from '../../theme';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceGroup(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'settings' });
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.preferences.theme);
  return (
    <MenuGroup caption={t('appearance')}>
      <View style={{ padding: space.md }}>
        <Segments
          label={t('appearance')}
          options={THEMES.map((value) => ({ value, label: t(value) }))}
          value={chosen}
          onChange={(theme) => dispatch(preferencesChanged({ theme }))}
        />
      </View>
    </MenuGroup>
  );
}
