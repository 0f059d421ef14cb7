import { NativeSelect, SimpleGrid } from '@mantine/core';
import type { ColumnChoice, RosterPreview } from '@respite/core/roster/roster-api';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';

interface Props {
  preview: RosterPreview;
  onChange: (choice: ColumnChoice) => void;
}

export function ColumnsCard({ preview, onChange }: Props): ReactNode {
  const choice = {
    emailColumn: String(preview.emailColumn),
    teamColumn: String(preview.teamColumn ?? 'none'),
  };
  const columns = preview.columns.map(({ letter, heading, example }, index) => ({
    value: String(index + 1),
    label: `${heading || `Column ${letter}`} (${example || 'empty'})`,
  }));
  return (
    <Card>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NativeSelect
          label="E-mail column"
          data={columns}
          value={choice.emailColumn}
          onChange={(event) => onChange({ ...choice, emailColumn: event.target.value })}
        />
        <NativeSelect
          label="Team column"
          data={[{ value: 'none', label: 'No teams' }, ...columns]}
          value={choice.teamColumn}
          onChange={(event) => onChange({ ...choice, teamColumn: event.target.value })}
        />
      </SimpleGrid>
    </Card>
  );
}
