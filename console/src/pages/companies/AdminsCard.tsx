import { Badge, Button, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { companyApi } from '@respite/core/companies/company-api';
import { IconShieldCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useAction, useApi } from '../../api/hooks';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { DataTable } from '../../components/DataTable';
import { Empty } from '../../components/Empty';
import { FormDialog } from '../../components/FormDialog';
import { Loaded } from '../../components/Loaded';
import { RowMenu } from '../../components/RowMenu';
import { useSaveForm } from '../../components/useSaveForm';
import { useAccount } from '../../frame/account';

type Invite = (email: string) => Promise<unknown>;

function InviteDialog({ invite, onClose }: { invite: Invite; onClose: () => void }): ReactNode {
  const state = useSaveForm({
    schema: companyApi.inviteAdmin.body,
    initialValues: { email: '' },
    save: ({ email }) => invite(email),
    done: 'The invitation is on its way.',
    onSaved: onClose,
  });
  return (
    <FormDialog title="Invite an admin" action="Send invitation" state={state} onClose={onClose}>
      <TextInput
        label="E-mail"
        description="One address holds one account, so use one that is not on the roster."
        type="email"
        data-autofocus
        {...state.form.getInputProps('email')}
      />
    </FormDialog>
  );
}

export function AdminsCard({ companyId }: { companyId: string }): ReactNode {
  const params = { id: companyId };
  const me = useAccount();
  const admins = useApi(companyApi.admins, { params });
  const [inviting, dialog] = useDisclosure();
  const invite: Invite = (email) => api.call(companyApi.inviteAdmin, { params, body: { email } });
  const resend = useAction(invite, 'The invitation is on its way.');
  const remove = useAction(
    (adminId: string) => api.call(companyApi.removeAdmin, { params: { ...params, adminId } }),
    'The admin was removed.',
  );
  const askToRemove = (id: string, email: string): void =>
    confirm({
      title: `Remove ${email}?`,
      text: 'They lose access to the console at once.',
      action: 'Remove',
      danger: true,
      onConfirm: () => remove.mutate(id),
    });

  return (
    <Card
      title="Who has access"
      action={
        <Button variant="light" onClick={dialog.open}>
          Invite an admin
        </Button>
      }
    >
      <Loaded query={admins}>
        {({ items }) => (
          <DataTable
            label="Admins"
            rows={items}
            empty={
              <Empty
                icon={IconShieldCheck}
                title="No admin"
                text="Invite one, so that the roster can be kept."
              />
            }
            columns={[
              { heading: 'E-mail', cell: ({ email }) => email },
              {
                heading: 'Status',
                cell: ({ joined }) => (
                  <Badge color={joined ? 'success' : 'brand'}>
                    {joined ? 'Active' : 'Invited'}
                  </Badge>
                ),
              },
              {
                heading: 'Actions',
                kind: 'actions',
                cell: ({ id, email, joined }) =>
                  email !== me.email && (
                    <RowMenu
                      name={email}
                      choices={[
                        !joined && { label: 'Resend invitation', run: () => resend.mutate(email) },
                        { label: 'Remove', danger: true, run: () => askToRemove(id, email) },
                      ]}
                    />
                  ),
              },
            ]}
          />
        )}
      </Loaded>
      {inviting && <InviteDialog invite={invite} onClose={dialog.close} />}
    </Card>
  );
}
