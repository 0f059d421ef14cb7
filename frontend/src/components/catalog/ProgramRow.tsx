import type { Program } from '@respite/core/catalog/entities';
import { type Library, themeOf } from '@respite/core/catalog/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigate } from '../../navigation/navigate';
import { ListingRow } from './ListingRow';
import { dotted } from './wording';

interface Props {
  library: Library;
  program: Program;
  completedIds: ReadonlySet<string>;
  overline?: string;
}

export function ProgramRow({ library, program, completedIds, overline }: Props): ReactNode {
  const { t } = useTranslation('catalog');
  const theme = themeOf(library, program);
  const total = program.sessionIds.length;
  const done = program.sessionIds.filter((id) => completedIds.has(id)).length;
  const size =
    done > 0 ? t('doneOf', { done, total }) : t(theme ? 'classes' : 'sessions', { count: total });
  return (
    <ListingRow
      item={program}
      overline={overline}
      facts={dotted(t(theme ? 'yoga.theme' : 'explore.program'), size)}
      done={done === total}
      onPress={() =>
        theme
          ? navigate('YogaTheme', { themeId: theme.id })
          : navigate('Program', { programId: program.id })
      }
    />
  );
}
