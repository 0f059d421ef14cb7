import { staffApi } from '@respite/core/companies/staff-api';
import { IconMailCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useApi } from '../../api/hooks';
import { Card } from '../../components/Card';
import { DataTable } from '../../components/DataTable';
import { Empty } from '../../components/Empty';
import { dateAndTime } from '../../components/format';
import { Loaded } from '../../components/Loaded';
import { Named } from '../../components/Named';
import { Page } from '../../components/Page';

export function FailedMailPage(): ReactNode {
  const mails = useApi(staffApi.failedMail);
  return (
    <Page
      title="Failed mail"
      lead="The latest mail that the mail server refused or could not take. What a mail says is never shown."
    >
      <Card>
        <Loaded query={mails}>
          {({ items }) => (
            <DataTable
              label="Failed mail"
              rows={items}
              empty={
                <Empty
                  icon={IconMailCheck}
                  title="Nothing has failed"
                  text="Mail that cannot be delivered is listed here, with the reason."
                />
              }
              columns={[
                {
                  heading: 'To',
                  cell: ({ to, error, retrying }) => (
                    <Named
                      name={to ?? 'Not an invitation, so private'}
                      notes={[retrying ? 'Still trying' : 'Refused for good', error]}
                    />
                  ),
                },
                { heading: 'Queued', cell: ({ createdAt }) => dateAndTime(createdAt) },
              ]}
            />
          )}
        </Loaded>
      </Card>
    </Page>
  );
}
