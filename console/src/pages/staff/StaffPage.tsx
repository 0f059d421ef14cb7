import { Button, NativeSelect } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { STAFF_ROLES, staffApi, type StaffRole } from '@respite/core/companies/staff-api';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { usePages } from '../../api/hooks';
import { AccessTable, INVITATION_SENT } from '../../components/AccessTable';
import { Card } from '../../components/Card';
import { FieldDialog } from '../../components/FieldDialog';
import { capitalised } from '../../components/format';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';

const ROLES: Record<StaffRole, { duty: string; consequence?: string }> = {
  therapist: {
    duty: 'Answers members’ messages in the app.',
    consequence: 'Their members get another therapist.',
  },
  psychologist: {
    duty: 'Publishes hours and holds calls in the app.',
    consequence: 'Their appointments are cancelled.',
  },
  editor: { duty: 'Uploads and publishes classes in this console.' },
  operator: { duty: 'Can do everything that you can.' },
};

const invite = (body: { email: string; role: StaffRole }): Promise<unknown> =>
  api.call(staffApi.invite, { body });

export function StaffPage(): ReactNode {
  const staff = usePages(staffApi.list);
  const [inviting, dialog] = useDisclosure();
  return (
    <Page
      title="Staff"
      lead="Therapists, psychologists, editors and operators. They belong to no company, and serve all of them."
      actions={<Button onClick={dialog.open}>Invite staff</Button>}
    >
      <Card>
        <Loaded query={staff}>
          {(items) => (
            <AccessTable
              label="Staff"
              rows={items.map(({ id, email, role, firstName, status }) => ({
                id,
                email,
                status,
                notes: [capitalised(role), firstName],
                consequence: ROLES[role].consequence,
                invite: () => invite({ email, role }),
                remove: () => api.call(staffApi.remove, { params: { id } }),
              }))}
            />
          )}
        </Loaded>
      </Card>
      {inviting && (
        <FieldDialog
          title="Invite staff"
          action="Send invitation"
          field={{ name: 'email', type: 'email', label: 'E-mail' }}
          schema={staffApi.invite.body}
          initialValues={{ email: '', role: 'therapist' as StaffRole }}
          save={invite}
          done={INVITATION_SENT}
          onClose={dialog.close}
        >
          {(form) => (
            <NativeSelect
              label="Role"
              description={ROLES[form.values.role].duty}
              data={STAFF_ROLES.map((value) => ({ value, label: capitalised(value) }))}
              {...form.getInputProps('role')}
            />
          )}
        </FieldDialog>
      )}
    </Page>
  );
}
