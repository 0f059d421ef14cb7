import { useDisclosure } from '@mantine/hooks';
import { RESTORE_DAYS } from '@respite/core/roster/limits';
import { rosterApi, type RosterEntry, type RosterSummary } from '@respite/core/roster/roster-api';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useAction } from '../../api/hooks';
import { confirm } from '../../components/confirm';
import { FieldDialog } from '../../components/FieldDialog';
import { RowMenu } from '../../components/RowMenu';

interface Props {
  entry: RosterEntry;
  teams: RosterSummary['teams'];
}

function TeamDialog({ entry, teams, onClose }: Props & { onClose: () => void }): ReactNode {
  return (
    <FieldDialog
      title={entry.email}
      field={{
        name: 'team',
        label: 'Team',
        description: 'Choose one, type a new name, or leave it empty.',
        list: 'teams',
      }}
      schema={rosterApi.save.body.shape.people.element}
      initialValues={{ email: entry.email, team: entry.team ?? '' }}
      save={({ email, team }) =>
        api.call(rosterApi.save, { body: { people: [{ email, team: team.trim() || null }] } })
      }
      onClose={onClose}
    >
      {() => (
        <datalist id="teams">
          {teams.map(({ id, name }) => (
            <option key={id} value={name} />
          ))}
        </datalist>
      )}
    </FieldDialog>
  );
}

export function PersonMenu({ entry, teams }: Props): ReactNode {
  const params = { id: entry.id };
  const [moving, dialog] = useDisclosure();
  const resend = useAction(
    () => api.call(rosterApi.resend, { params }),
    `If ${entry.email} has not joined, they will get the invitation again.`,
  );
  const remove = useAction(
    () => api.call(rosterApi.remove, { params }),
    `${entry.email} was removed.`,
  );
  const askToRemove = (): void =>
    confirm({
      title: `Remove ${entry.email}?`,
      text: `Their invitation or account stops working at once, and any booking is cancelled. Adding them again within ${RESTORE_DAYS} days brings an account back, if a seat is free.`,
      action: 'Remove',
      danger: true,
      onConfirm: remove.mutate,
    });
  return (
    <>
      <RowMenu
        name={entry.email}
        choices={[
          { label: 'Resend invitation', run: () => resend.mutate() },
          { label: 'Change team', run: dialog.open },
          { label: 'Remove', danger: true, run: askToRemove },
        ]}
      />
      {moving && <TeamDialog entry={entry} teams={teams} onClose={dialog.close} />}
    </>
  );
}
