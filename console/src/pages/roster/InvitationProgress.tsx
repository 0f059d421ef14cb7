import { Alert, Anchor, Progress, Text } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import type { RosterSummary } from '@respite/core/roster/roster-api';
import { IconMailExclamation } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { changed } from '../../api/hooks';
import { Card } from '../../components/Card';
import { number, people } from '../../components/format';

export function InvitationProgress({ roster }: { roster: RosterSummary }): ReactNode {
  const { listed, sending, failed } = roster;
  // The rows below say whose mail failed.
  useDidUpdate(() => void changed(), [failed]);
  return (
    <>
      {sending > 0 && (
        <Card title="Sending invitations">
          <Progress
            value={Math.floor(100 * (1 - sending / listed))}
            aria-label="Invitations sent"
          />
          <Text size="sm" c="dimmed">
            {number(sending)} to go. They keep going out if you leave this page.
          </Text>
        </Card>
      )}
      {failed > 0 && (
        <Alert color="warning" variant="light" icon={<IconMailExclamation aria-hidden />}>
          The first invitation did not reach {people(failed)}.{' '}
          <Anchor component={Link} to="?mail=failed" inherit c="inherit" underline="always">
            Check their addresses
          </Anchor>
        </Alert>
      )}
    </>
  );
}
