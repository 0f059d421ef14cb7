import type { Session } from '@respite/core/catalog/entities';
import type { Library } from '@respite/core/catalog/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgramRow } from '../../components/catalog/ProgramRow';
import { usePractice } from '../../hooks/usePractice';

export function PartOf({ library, session }: { library: Library; session: Session }): ReactNode {
  const { t } = useTranslation('catalog');
  const { completedIds } = usePractice();
  const program = library.programById.get(session.programId ?? '');
  return (
    program && (
      <ProgramRow
        library={library}
        program={program}
        completedIds={completedIds}
        overline={t('session.partOf')}
      />
    )
  );
}
