import { sessionsOf } from '@respite/core/catalog/library';
import { nextInProgram } from '@respite/core/catalog/next-class';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '../../components/catalog/CatalogView';
import { ExpertCard } from '../../components/catalog/ExpertCard';
import { PathScreen } from '../../components/catalog/PathScreen';
import { dotted } from '../../components/catalog/wording';
import { usePractice } from '../../hooks/usePractice';
import { useParams } from '../../navigation/navigate';
import { useCatalog } from '../../services/catalog';

export default function Program(): ReactNode {
  const { t } = useTranslation('catalog');
  const { programId } = useParams<'Program'>();
  const library = useCatalog().data;
  const practice = usePractice();
  const program = library?.programById.get(programId);
  if (!library || !program) return <Missing />;
  const sessions = sessionsOf(library, program.sessionIds);
  return (
    <PathScreen
      kind={dotted(t('explore.program'), t(`category.${program.category}`))}
      item={program}
      title={program.title}
      description={program.description}
      sessions={sessions}
      next={nextInProgram(sessions, practice)}
    >
      <ExpertCard expert={library.expertById.get(program.expertId)} />
    </PathScreen>
  );
}
