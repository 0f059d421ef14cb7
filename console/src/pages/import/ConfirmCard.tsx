import { Alert, Button, Checkbox, Group, Text, TextInput } from '@mantine/core';
import { needsTypedCount, RESTORE_DAYS } from '@respite/core/roster/limits';
import { rosterApi, type RosterPreview } from '@respite/core/roster/roster-api';
import { IconAlertTriangle } from '@tabler/icons-react';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/client';
import { changed } from '../../api/hooks';
import { Card } from '../../components/Card';
import { number, people } from '../../components/format';
import { Problem } from '../../components/Problem';
import { useOwnCompany } from '../companies/useOwnCompany';

interface Props {
  preview: RosterPreview;
  /** An export lists everyone. A few pasted addresses do not. */
  offerRemoval: boolean;
  /** The file is being read again with other columns. */
  stale: boolean;
  onBack: () => void;
}

function Warning({ children }: { children: ReactNode }): ReactNode {
  return (
    <Alert color="warning" variant="light" icon={<IconAlertTriangle aria-hidden />}>
      {children}
    </Alert>
  );
}

export function ConfirmCard({ preview, offerRemoval, stale, onBack }: Props): ReactNode {
  const navigate = useNavigate();
  const seats = useOwnCompany().data?.seatLimit ?? Infinity;
  const [removing, setRemoving] = useState(false);
  const [typed, setTyped] = useState('');

  const changes = preview.people.filter(({ change }) => change !== 'none');
  const added = changes.filter(({ change }) => change === 'new').length;
  const moved = changes.length - added;
  const faulty = preview.problems.filter(({ kind }) => kind === 'faulty').length;
  const leavers = removing ? preview.unlisted.map(({ id }) => id) : [];
  const listed = preview.people.length - added + preview.unlisted.length;
  const total = listed + added - leavers.length;
  const mustType = needsTypedCount(leavers.length, listed);
  const confirmCount = mustType ? Number(typed.replace(/\D/g, '')) : undefined;
  const plan = [
    added > 0 && `invite ${people(added)}`,
    moved > 0 && `change the team of ${people(moved)}`,
    removing && `remove ${people(leavers.length)}`,
  ].filter((step) => step !== false);

  const save = useMutation({
    async mutationFn() {
      // Leavers go first, so that their seats are free for anyone who is being restored.
      if (removing) await api.call(rosterApi.removeMany, { body: { ids: leavers, confirmCount } });
      await api.call(rosterApi.save, {
        body: { people: changes.map(({ email, team }) => ({ email, team })) },
      });
    },
    async onSuccess() {
      await changed('The roster is up to date.');
      await navigate('/roster');
    },
  });

  return (
    <Card>
      {faulty > 0 && (
        <Warning>
          {faulty === 1 ? 'One faulty row is' : `${number(faulty)} faulty rows are`} left out. You
          can correct the list and import it again at any time.
        </Warning>
      )}
      {total > seats && (
        <Warning>
          The roster will hold {people(total)}, and your seat limit is {number(seats)}. Everyone is
          invited, but once the seats are taken nobody else can join.
        </Warning>
      )}
      {offerRemoval && preview.unlisted.length > 0 && (
        <Checkbox
          label={`Also remove the ${people(preview.unlisted.length)} no longer listed`}
          description={`They lose access at once, and bookings are cancelled. Listing them again within ${RESTORE_DAYS} days brings their accounts back.${faulty ? ' This includes anyone whose row is faulty.' : ''}`}
          checked={removing}
          onChange={(event) => setRemoving(event.target.checked)}
        />
      )}
      {mustType && (
        <TextInput
          label={`That is over a tenth of your roster. Type ${leavers.length} to confirm.`}
          inputMode="numeric"
          maw={420}
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
      )}
      <Problem error={save.error} />
      <Group justify="space-between">
        <Text fw={600} flex="1 1 280px">
          {plan.length > 0
            ? `This will ${new Intl.ListFormat('en-GB').format(plan)}.`
            : 'There is nothing to change.'}
        </Text>
        <Group gap="sm">
          <Button variant="subtle" onClick={onBack}>
            Start again
          </Button>
          <Button
            disabled={stale || plan.length === 0 || (mustType && confirmCount !== leavers.length)}
            loading={save.isPending}
            onClick={() => save.mutate()}
          >
            {added > 0 ? 'Send invitations' : 'Update roster'}
          </Button>
        </Group>
      </Group>
    </Card>
  );
}
