import { Button, SimpleGrid } from '@mantine/core';
import { rosterApi } from '@respite/core/roster/roster-api';
import { IconUsers } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { useAction } from '../../api/hooks';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { Empty } from '../../components/Empty';
import { Figure } from '../../components/Figure';
import { number } from '../../components/format';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { SeatsFigure } from '../companies/SeatsFigure';
import { useOwnCompany } from '../companies/useOwnCompany';
import { InvitationProgress } from './InvitationProgress';
import { PeopleCard } from './PeopleCard';
import { useRosterSummary } from './useRosterSummary';

function RemindButton(): ReactNode {
  const remind = useAction(
    () => api.call(rosterApi.remind),
    'Anyone who has not joined will be reminded.',
  );
  const ask = (): void =>
    confirm({
      title: 'Remind everyone who has not joined?',
      text: 'They get their invitation again, and people who have joined get nothing. You are not told who, or how many. This can be done once a day.',
      action: 'Send reminders',
      onConfirm: remind.mutate,
    });
  return (
    <Button variant="light" loading={remind.isPending} onClick={ask}>
      Send a reminder
    </Button>
  );
}

const addPeople = (
  <Button component={Link} to="/roster/import">
    Add people
  </Button>
);

export function RosterPage(): ReactNode {
  const summary = useRosterSummary();
  const company = useOwnCompany();
  return (
    <Page
      title="Roster"
      lead="The people you have invited. Whether someone has joined, and what they do in Respite, stays private to them."
      actions={
        Boolean(summary.data?.listed) && (
          <>
            <RemindButton />
            {addPeople}
          </>
        )
      }
    >
      <Loaded query={summary}>
        {(roster) =>
          roster.listed === 0 ? (
            <Card>
              <Empty
                icon={IconUsers}
                title="Invite your people"
                text="Upload your HR system’s export, or paste addresses. You check the list before any invitation goes out."
              >
                {addPeople}
              </Empty>
            </Card>
          ) : (
            <>
              <SimpleGrid cols={2} spacing="sm">
                <Figure
                  label="On the roster"
                  value={number(roster.listed)}
                  note="An invitation takes no seat"
                />
                {company.data && <SeatsFigure company={company.data} />}
              </SimpleGrid>
              <InvitationProgress roster={roster} />
              <PeopleCard roster={roster} />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
