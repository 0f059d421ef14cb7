import { List, Text } from '@mantine/core';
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
  const otherReasons = mails.data?.otherReasons ?? [];
  return (
    <Page
      title="Failed mail"
      lead="The latest invitations that the mail server refused or could not take."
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
                  title="No invitation has failed"
                  text="One that cannot be delivered is listed here, with the reason."
                />
              }
              columns={[
                {
                  heading: 'To',
                  cell: ({ to, error, retrying }) => (
                    <Named
                      name={to}
                      notes={[retrying ? 'Still trying' : 'Refused for good', error]}
                    />
                  ),
                },
                {
                  heading: 'Queued',
                  kind: 'wide',
                  cell: ({ createdAt }) => dateAndTime(createdAt),
                },
              ]}
            />
          )}
        </Loaded>
      </Card>
      {otherReasons.length > 0 && (
        <Card title="Why other mail failed">
          <Text c="dimmed" size="sm">
            Whom a reminder, reset or notice was for stays private, since it would show who has
            joined.
          </Text>
          <List spacing="xs" style={{ overflowWrap: 'anywhere' }}>
            {otherReasons.map((reason) => (
              <List.Item key={reason}>{reason}</List.Item>
            ))}
          </List>
        </Card>
      )}
    </Page>
  );
}
