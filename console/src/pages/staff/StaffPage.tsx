import { Badge, Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { staffApi, type StaffMember } from '@respite/core/companies/staff-api';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useAction, useApi } from '../../api/hooks';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { DataTable } from '../../components/DataTable';
import { capitalised } from '../../components/format';
import { Loaded } from '../../components/Loaded';
import { Named } from '../../components/Named';
import { Page } from '../../components/Page';
import { RowMenu } from '../../components/RowMenu';
import { useAccount } from '../../frame/account';
import { InviteStaffDialog } from './InviteStaffDialog';

const TONES = { active: 'success', invited: 'brand', expired: 'warning' };

function consequenceOfRemoving({ role, status }: StaffMember): string {
  if (status !== 'active') return 'Their invitation stops working.';
  if (role === 'therapist')
    return 'They lose access at once, and their members get another therapist.';
  if (role === 'psychologist')
    return 'They lose access at once, and their appointments are cancelled.';
  return 'They lose access at once.';
}

function StaffMenu({ person }: { person: StaffMember }): ReactNode {
  const { id, email, role, status } = person;
  const resend = useAction(
    () => api.call(staffApi.invite, { body: { email, role } }),
    'The invitation is on its way.',
  );
  const remove = useAction(
    () => api.call(staffApi.remove, { params: { id } }),
    `${email} was removed.`,
  );
  const askToRemove = (): void =>
    confirm({
      title: `Remove ${email}?`,
      text: consequenceOfRemoving(person),
      action: 'Remove',
      danger: true,
      onConfirm: remove.mutate,
    });
  return (
    <RowMenu
      name={email}
      choices={[
        status !== 'active' && { label: 'Resend invitation', run: () => resend.mutate() },
        { label: 'Remove', danger: true, run: askToRemove },
      ]}
    />
  );
}

export function StaffPage(): ReactNode {
  const me = useAccount();
  const staff = useApi(staffApi.list);
  const [inviting, dialog] = useDisclosure();
  return (
    <Page
      title="Staff"
      lead="Therapists, psychologists, editors and operators. They belong to no company, and serve all of them."
      actions={<Button onClick={dialog.open}>Invite staff</Button>}
    >
      <Card>
        <Loaded query={staff}>
          {({ items }) => (
            <DataTable
              label="Staff"
              rows={items}
              columns={[
                {
                  heading: 'Person',
                  cell: ({ email, firstName, role }) => (
                    <Named name={email} notes={[capitalised(role), firstName]} />
                  ),
                },
                {
                  heading: 'Status',
                  cell: ({ status }) => <Badge color={TONES[status]}>{capitalised(status)}</Badge>,
                },
                {
                  heading: 'Actions',
                  kind: 'actions',
                  cell: (person) => person.id !== me.id && <StaffMenu person={person} />,
                },
              ]}
            />
          )}
        </Loaded>
      </Card>
      {inviting && <InviteStaffDialog onClose={dialog.close} />}
    </Page>
  );
}
