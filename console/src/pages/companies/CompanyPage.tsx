import { Button, SimpleGrid } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { companyApi, type Company } from '@respite/core/companies/company-api';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { api } from '../../api/client';
import { useAction, useApi } from '../../api/hooks';
import { confirm } from '../../components/confirm';
import { Figure } from '../../components/Figure';
import { capitalised } from '../../components/format';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { AdminsCard } from './AdminsCard';
import { CompanyDialog } from './CompanyDialog';
import { SeatsFigure } from './SeatsFigure';

function CompanyDetail({ company }: { company: Company }): ReactNode {
  const [editing, dialog] = useDisclosure();
  const active = company.status === 'active';
  const setStatus = useAction(
    (status: Company['status']) =>
      api.call(companyApi.update, { params: { id: company.id }, body: { status } }),
    'Saved.',
  );
  const askToSuspend = (): void =>
    confirm({
      title: `Suspend ${company.name}?`,
      text: 'Its members and admins lose access at once, and their bookings are cancelled as they come within 24 hours. Accounts and history are kept for when you reactivate it.',
      action: 'Suspend',
      danger: true,
      onConfirm: () => setStatus.mutate('suspended'),
    });

  return (
    <Page
      title={company.name}
      back={['Companies', '/companies']}
      actions={
        <>
          <Button
            variant="light"
            color={active ? 'error' : 'brand'}
            loading={setStatus.isPending}
            onClick={active ? askToSuspend : () => setStatus.mutate('active')}
          >
            {active ? 'Suspend' : 'Reactivate'}
          </Button>
          <Button onClick={dialog.open}>Edit</Button>
        </>
      }
    >
      <SimpleGrid cols={2} spacing="sm">
        <Figure
          label="Status"
          value={capitalised(company.status)}
          note={active ? 'Its people can join and sign in' : 'Nobody can join or sign in'}
        />
        <SeatsFigure company={company} />
      </SimpleGrid>
      <AdminsCard companyId={company.id} />
      {editing && <CompanyDialog company={company} onClose={dialog.close} />}
    </Page>
  );
}

export function CompanyPage(): ReactNode {
  const { id = '' } = useParams();
  const company = useApi(companyApi.get, { params: { id } });
  return <Loaded query={company}>{(loaded) => <CompanyDetail company={loaded} />}</Loaded>;
}
