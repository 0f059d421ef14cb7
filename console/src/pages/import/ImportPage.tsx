import { rosterApi, type ColumnChoice, type RosterPreview } from '@respite/core/roster/roster-api';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/client';
import { Page } from '../../components/Page';
import { Problem } from '../../components/Problem';
import { ColumnsCard } from './ColumnsCard';
import { ConfirmCard } from './ConfirmCard';
import { PreviewCard } from './PreviewCard';
import { SourceCards, type Source } from './SourceCards';

export function ImportPage(): ReactNode {
  const [pasted, setPasted] = useState('');
  const [checking, setChecking] = useState<{ source: Source; preview: RosterPreview }>();
  const read = useMutation({
    mutationFn: ({ source, query }: { source: Source; query?: ColumnChoice }) =>
      api.call(rosterApi.read, { file: source.file, query }),
    onSuccess: (preview, { source }) => setChecking({ source, preview }),
  });

  if (!checking) {
    return (
      <Page
        title="Add people"
        back={['Roster', '/roster']}
        lead="Only addresses and teams are kept. Nothing is saved or sent until you have checked the list."
      >
        <Problem error={read.error} />
        <SourceCards
          pasted={pasted}
          onPaste={setPasted}
          reading={read.isPending ? read.variables.source : undefined}
          onChoose={(source) => read.mutate({ source })}
        />
      </Page>
    );
  }

  const { source, preview } = checking;
  return (
    <Page
      title="Check the list"
      back={['Roster', '/roster']}
      lead={`From ${source.file.name}. Nothing has been saved or sent yet.`}
    >
      <Problem error={read.error} />
      {preview.columns.length > 1 && (
        <ColumnsCard preview={preview} onChange={(query) => read.mutate({ source, query })} />
      )}
      <PreviewCard preview={preview} />
      <ConfirmCard
        key={read.submittedAt}
        preview={preview}
        offerRemoval={source.kind === 'upload'}
        stale={read.isPending}
        onBack={() => setChecking(undefined)}
      />
    </Page>
  );
}
