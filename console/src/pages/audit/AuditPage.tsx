import { auditApi } from '@respite/core/audit/audit-api';
import { IconHistory } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks';
import { Card } from '../../components/Card';
import { DataTable } from '../../components/DataTable';
import { Empty } from '../../components/Empty';
import { dateAndTime } from '../../components/format';
import { Loaded } from '../../components/Loaded';
import { Named } from '../../components/Named';
import { Page } from '../../components/Page';
import { useAccount } from '../../frame/account';

export function AuditPage(): ReactNode {
  const entries = usePages(auditApi.list);
  const { companyName: own } = useAccount();
  return (
    <Page
      title="Audit log"
      lead="What admins and operators did in the last two years. Members’ activity is never recorded here."
    >
      <Card>
        <Loaded query={entries}>
          {(rows) => (
            <DataTable
              label="Audit log"
              rows={rows}
              empty={
                <Empty
                  icon={IconHistory}
                  title="Nothing yet"
                  text="Imports, removals and other changes will be listed here."
                />
              }
              columns={[
                {
                  heading: 'Action',
                  cell: ({ at, action, person, actor, companyName }) => (
                    <Named
                      name={person ? `${action}: ${person}` : action}
                      notes={[dateAndTime(at), actor, !own && companyName]}
                    />
                  ),
                },
              ]}
            />
          )}
        </Loaded>
      </Card>
    </Page>
  );
}
