import type { Session } from '@respite/core/catalog/entities';
import type { Suggestion } from '@respite/core/catalog/next-class';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlay } from '../../hooks/usePlay';
import { usePractice } from '../../hooks/usePractice';
import { Button } from '../Button';
import { Pill } from '../Pill';
import { DownloadButton } from '../player/DownloadButton';
import { Screen } from '../Screen';
import { DetailPanel } from './DetailPanel';
import { PathList } from './PathList';
import { dotted, lengthOf } from './wording';

interface Props extends ComponentProps<typeof DetailPanel> {
  /** What the page is, for its header. */
  kind: string;
  sessions: Session[];
  next: Suggestion | undefined;
}

/** A program or a yoga theme: its sessions in order, with ticks, and a button for the next one. */
export function PathScreen({
  kind,
  sessions,
  next,
  children,
  ...panel
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation('catalog');
  const play = usePlay(next?.session);
  const { completedIds } = usePractice();
  const total = sessions.length;
  const done = sessions.filter(({ id }) => completedIds.has(id)).length;
  const unit = sessions.every(({ category }) => category === 'yoga') ? 'classes' : 'sessions';
  const action = next?.reason === 'again' ? 'playAgain' : done > 0 ? 'continue' : 'start';
  return (
    <Screen
      subtitle={kind}
      footer={next && <Button icon="play" label={t(action)} onPress={() => play(next.session)} />}
    >
      <DetailPanel {...panel}>
        <Pill
          tone={done === total ? 'success' : 'brand'}
          icon={done === total ? 'check-circle' : 'progress-check'}
          label={t('doneOf', { done, total })}
        />
        <Pill
          tone="secondary"
          icon="clock-outline"
          label={dotted(t(unit, { count: total }), lengthOf(t, ...sessions))}
        />
      </DetailPanel>
      <PathList
        sessions={sessions}
        next={next}
        under={'topic' in panel.item ? panel.item.topic : undefined}
      />
      <DownloadButton sessions={sessions} />
      {children}
    </Screen>
  );
}
