import { Button } from '@mantine/core';
import { rosterApi, type RosterSummary } from '@respite/core/roster/roster-api';
import { IconUsersGroup } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/client';
import { Card } from '../../components/Card';
import { DataTable } from '../../components/DataTable';
import { Empty } from '../../components/Empty';
import { FieldDialog } from '../../components/FieldDialog';
import { people } from '../../components/format';
import { Loaded } from '../../components/Loaded';
import { Named } from '../../components/Named';
import { Page } from '../../components/Page';
import { useRosterSummary } from './useRosterSummary';

type Team = RosterSummary['teams'][number];

export function TeamsPage(): ReactNode {
  const summary = useRosterSummary();
  const [renaming, setRenaming] = useState<Team>();
  return (
    <Page title="Teams" lead="Teams come from your roster, and compete together in challenges.">
      <Card>
        <Loaded query={summary}>
          {({ teams }) => (
            <DataTable
              label="Teams"
              rows={teams}
              empty={
                <Empty
                  icon={IconUsersGroup}
                  title="No teams yet"
                  text="Import a file with a team column, or choose “Change team” beside a person on the roster."
                />
              }
              columns={[
                {
                  heading: 'Team',
                  cell: ({ id, name, listed }) => (
                    <Named
                      name={name}
                      to={`/roster?teamId=${id}`}
                      notes={[`${people(listed)} on the roster`]}
                    />
                  ),
                },
                {
                  heading: 'Actions',
                  kind: 'actions',
                  cell: (team) => (
                    <Button
                      variant="subtle"
                      aria-label={`Rename ${team.name}`}
                      onClick={() => setRenaming(team)}
                    >
                      Rename
                    </Button>
                  ),
                },
              ]}
            />
          )}
        </Loaded>
      </Card>
      {renaming && (
        <FieldDialog
          title="Rename team"
          field={{
            name: 'name',
            label: 'Name',
            description: 'Imports find a team by its name, so change it in your HR system too.',
          }}
          schema={rosterApi.renameTeam.body}
          initialValues={{ name: renaming.name }}
          save={(body) => api.call(rosterApi.renameTeam, { params: { id: renaming.id }, body })}
          onClose={() => setRenaming(undefined)}
        />
      )}
    </Page>
  );
}
