import { Badge, Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { companyApi } from '@respite/core/companies/company-api';
import { IconBuilding } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks';
import { Card } from '../../components/Card';
import { DataTable } from '../../components/DataTable';
import { Empty } from '../../components/Empty';
import { capitalised, number } from '../../components/format';
import { Loaded } from '../../components/Loaded';
import { Named } from '../../components/Named';
import { Page } from '../../components/Page';
import { CompanyDialog } from './CompanyDialog';

export function CompaniesPage(): ReactNode {
  const companies = usePages(companyApi.list);
  const [creating, dialog] = useDisclosure();
  return (
    <Page
      title="Companies"
      lead="Seats used are counted each Monday and rounded down to fives, so that no one person can be picked out."
      actions={<Button onClick={dialog.open}>New company</Button>}
    >
      <Card>
        <Loaded query={companies}>
          {(items) => (
            <DataTable
              label="Companies"
              rows={items}
              empty={
                <Empty
                  icon={IconBuilding}
                  title="No companies yet"
                  text="Create one, and its first admin is invited by mail."
                />
              }
              columns={[
                {
                  heading: 'Company',
                  cell: ({ id, name }) => <Named name={name} to={`/companies/${id}`} />,
                },
                {
                  heading: 'Seats',
                  cell: ({ seatsUsed, seatLimit }) =>
                    `${number(seatsUsed)} of ${number(seatLimit)}`,
                },
                {
                  heading: 'Status',
                  cell: ({ status }) => (
                    <Badge color={status === 'active' ? 'success' : 'warning'}>
                      {capitalised(status)}
                    </Badge>
                  ),
                },
              ]}
            />
          )}
        </Loaded>
      </Card>
      {creating && <CompanyDialog onClose={dialog.close} />}
    </Page>
  );
}
