import { Badge, Checkbox, Group, NativeSelect, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { rosterApi, type RosterSummary } from '@respite/core/roster/roster-api';
import { IconSearch } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { usePages } from '../../api/hooks';
import { Card } from '../../components/Card';
import { DataTable } from '../../components/DataTable';
import { Empty } from '../../components/Empty';
import { date } from '../../components/format';
import { Loaded } from '../../components/Loaded';
import { Named } from '../../components/Named';
import { PersonMenu } from './PersonMenu';

export function PeopleCard({ roster }: { roster: RosterSummary }): ReactNode {
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed, 200);
  const [address, setAddress] = useSearchParams();
  const filter = {
    teamId: address.get('teamId') ?? undefined,
    mail: address.get('mail') ?? undefined,
  };
  const entries = usePages(rosterApi.list, { ...filter, search });
  const filterBy = (change: Partial<typeof filter>): void =>
    setAddress(
      Object.entries({ ...filter, ...change }).flatMap(([name, value]) =>
        value ? [[name, value] as [string, string]] : [],
      ),
      { replace: true },
    );

  return (
    <Card>
      <Group gap="sm">
        <TextInput
          flex="2 1 240px"
          type="search"
          aria-label="Search the roster"
          placeholder="Search by e-mail or team"
          leftSection={<IconSearch size={18} aria-hidden />}
          maxLength={254}
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
        <NativeSelect
          flex="1 1 160px"
          aria-label="Team"
          data={[
            { value: '', label: 'All teams' },
            ...roster.teams.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.teamId ?? ''}
          onChange={(event) => filterBy({ teamId: event.target.value })}
        />
        {(roster.failed > 0 || filter.mail) && (
          <Checkbox
            label="Not delivered"
            checked={Boolean(filter.mail)}
            onChange={(event) => filterBy({ mail: event.target.checked ? 'failed' : '' })}
          />
        )}
      </Group>
      <Loaded query={entries}>
        {(rows) => (
          <DataTable
            label="Roster"
            rows={rows}
            empty={
              <Empty
                icon={IconSearch}
                title="Nobody matches"
                text="Check the spelling, or choose all teams."
              />
            }
            columns={[
              {
                heading: 'Person',
                cell: ({ email, team, mailFailed }) => (
                  <Group gap="xs" justify="space-between">
                    <Named name={email} notes={[team ?? 'No team']} />
                    {mailFailed && <Badge color="warning">Not delivered</Badge>}
                  </Group>
                ),
              },
              { heading: 'First invited', kind: 'wide', cell: ({ invitedAt }) => date(invitedAt) },
              {
                heading: 'Actions',
                kind: 'actions',
                cell: (entry) => <PersonMenu entry={entry} teams={roster.teams} />,
              },
            ]}
          />
        )}
      </Loaded>
    </Card>
  );
}
