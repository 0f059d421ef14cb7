import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { companyApi } from '@respite/core/companies/company-api';
import { IconShieldCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useApi } from '../../api/hooks';
import { AccessTable, INVITATION_SENT } from '../../components/AccessTable';
import { Card } from '../../components/Card';
import { Empty } from '../../components/Empty';
import { FieldDialog } from '../../components/FieldDialog';
import { Loaded } from '../../components/Loaded';

export function AdminsCard({ companyId }: { companyId: string }): ReactNode {
  const params = { id: companyId };
  const admins = useApi(companyApi.admins, { params });
  const [inviting, dialog] = useDisclosure();
  const invite = (body: { email: string }): Promise<unknown> =>
    api.call(companyApi.inviteAdmin, { params, body });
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
          <AccessTable
            label="Admins"
            rows={items.map(({ id, email, joined }) => ({
              id,
              email,
              status: joined ? 'active' : 'invited',
              invite: () => invite({ email }),
              remove: () =>
                api.call(companyApi.removeAdmin, { params: { ...params, adminId: id } }),
            }))}
            empty={
              <Empty
                icon={IconShieldCheck}
                title="No admin"
                text="Invite one, so that the roster can be kept."
              />
            }
          />
        )}
      </Loaded>
      {inviting && (
        <FieldDialog
          title="Invite an admin"
          action="Send invitation"
          field={{
            name: 'email',
            type: 'email',
            label: 'E-mail',
            description: 'One address holds one account, so use one that is not on the roster.',
          }}
          schema={companyApi.inviteAdmin.body}
          initialValues={{ email: '' }}
          save={invite}
          done={INVITATION_SENT}
          onClose={dialog.close}
        />
      )}
    </Card>
  );
}
