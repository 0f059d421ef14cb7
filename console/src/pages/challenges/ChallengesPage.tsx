import { Badge, Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { challengeApi, type CompanyChallenge } from '@respite/core/challenges/api';
import { type Metric, MIN_GROUP_SIZE } from '@respite/core/challenges/rules';
import { IconWalk } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useAction, useApi } from '../../api/hooks';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { DataTable } from '../../components/DataTable';
import { Empty } from '../../components/Empty';
import { capitalised, date, number } from '../../components/format';
import { Loaded } from '../../components/Loaded';
import { Named } from '../../components/Named';
import { Page } from '../../components/Page';
import { RowMenu } from '../../components/RowMenu';
import { NewChallengeDialog } from './NewChallengeDialog';

const TONES = { upcoming: 'brand', active: 'success', ended: 'secondary' };

const amount = (metric: Metric, value: number): string =>
  metric === 'steps' ? `${number(value)} steps` : `${number(Math.round(value / 1000))} km`;

function ChallengeMenu({ id, title }: CompanyChallenge): ReactNode {
  const remove = useAction(
    () => api.call(challengeApi.delete, { params: { id } }),
    `${title} was deleted.`,
  );
  const askToDelete = (): void =>
    confirm({
      title: `Delete ${title}?`,
      text: 'It disappears from the app, with its leaderboard and everyone’s entries. This cannot be undone.',
      action: 'Delete',
      danger: true,
      onConfirm: remove.mutate,
    });
  return <RowMenu name={title} choices={[{ label: 'Delete', danger: true, run: askToDelete }]} />;
}

function Total({ metric, total }: CompanyChallenge): ReactNode {
  if (total !== null) return amount(metric, total);
  return (
    <Text fz="inherit" c="dimmed">
      Not shown yet
    </Text>
  );
}

export function ChallengesPage(): ReactNode {
  const challenges = useApi(challengeApi.totals);
  const [creating, dialog] = useDisclosure();
  return (
    <Page
      title="Challenges"
      lead={`You see one figure: the company’s total as of last midnight UTC, once ${MIN_GROUP_SIZE} people have contributed. Never who takes part, or any team’s score.`}
      actions={<Button onClick={dialog.open}>New challenge</Button>}
    >
      <Card>
        <Loaded query={challenges}>
          {({ items }) => (
            <DataTable
              label="Challenges"
              rows={items}
              empty={
                <Empty
                  icon={IconWalk}
                  title="No challenge yet"
                  text="Start one, and the teams on your roster can compare their steps or distance."
                />
              }
              columns={[
                {
                  heading: 'Challenge',
                  cell: ({ title, startDate, endDate }) => (
                    <Named name={title} notes={[`${date(startDate)} to ${date(endDate)}`]} />
                  ),
                },
                {
                  heading: 'Status',
                  kind: 'wide',
                  cell: ({ phase }) => <Badge color={TONES[phase]}>{capitalised(phase)}</Badge>,
                },
                {
                  heading: 'Goal per person',
                  kind: 'wide',
                  cell: ({ metric, goal }) => amount(metric, goal),
                },
                { heading: 'Company total', cell: (challenge) => <Total {...challenge} /> },
                {
                  heading: 'Actions',
                  kind: 'actions',
                  cell: (challenge) => <ChallengeMenu {...challenge} />,
                },
              ]}
            />
          )}
        </Loaded>
      </Card>
      {creating && <NewChallengeDialog onClose={dialog.close} />}
    </Page>
  );
}
