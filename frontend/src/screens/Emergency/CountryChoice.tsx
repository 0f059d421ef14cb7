import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import type { Country } from '../../config/emergencyNumbers';
import { useAppDispatch } from '../../store';
import { preferencesChanged } from '../../store/preferences';

/** ISO 3166 keeps this code for an unknown country. */
const ELSEWHERE = 'ZZ';

export function CountryChoice({ country }: { country: Country | undefined }): ReactNode {
  const { t } = useTranslation('emergency');
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const names = { ...t('countries', { returnObjects: true }), [ELSEWHERE]: t('otherCountry') };
  const chosen = country ?? ELSEWHERE;

  function choose(emergencyCountry: string) {
    dispatch(preferencesChanged({ emergencyCountry }));
    setOpen(false);
  }

  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="earth"
          title={t('country')}
          value={names[chosen]}
          onPress={() => setOpen(true)}
        />
      </MenuGroup>
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('country')}>
        <Row wrap role="radiogroup" aria-label={t('country')} gap="sm" style={{ rowGap: 2 }}>
          {Object.entries(names).map(([code, name]) => (
            <Chip
              key={code}
              role="radio"
              label={name}
              selected={code === chosen}
              onPress={() => choose(code)}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}
