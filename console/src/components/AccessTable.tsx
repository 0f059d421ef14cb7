import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useAction } from '../api/hooks';
import { useAccount } from '../frame/account';
import { confirm } from './confirm';
import { DataTable } from './DataTable';
import { capitalised } from './format';
import { Named } from './Named';
import { RowMenu } from './RowMenu';

const TONES = { active: 'success', invited: 'brand', expired: 'warning' };

export const INVITATION_SENT = 'The invitation is on its way.';

interface Holder {
  id: string;
  email: string;
  status: keyof typeof TONES;
  notes?: (string | null)[];
  /** What removing them does once they have joined, besides ending their access. */
  consequence?: string;
  invite: () => Promise<unknown>;
  remove: () => Promise<unknown>;
}

function HolderMenu({ holder }: { holder: Holder }): ReactNode {
  const { email, status, consequence = '' } = holder;
  const active = status === 'active';
  const resend = useAction(holder.invite, INVITATION_SENT);
  const remove = useAction(holder.remove, `${email} was removed.`);
  const askToRemove = (): void =>
    confirm({
      title: `Remove ${email}?`,
      text: active ? `They lose access at once. ${consequence}` : 'Their invitation stops working.',
      action: 'Remove',
      danger: true,
      onConfirm: remove.mutate,
    });
  return (
    <RowMenu
      name={email}
      choices={[
        !active && { label: 'Resend invitation', run: () => resend.mutate() },
        { label: 'Remove', danger: true, run: askToRemove },
      ]}
    />
  );
}

/** Admins or staff, invited or joined. Nobody can remove themselves. */
export function AccessTable(props: {
  label: string;
  rows: Holder[];
  empty?: ReactNode;
}): ReactNode {
  const me = useAccount();
  return (
    <DataTable
      {...props}
      columns={[
        { heading: 'Person', cell: ({ email, notes }) => <Named name={email} notes={notes} /> },
        {
          heading: 'Status',
          cell: ({ status }) => <Badge color={TONES[status]}>{capitalised(status)}</Badge>,
        },
        {
          heading: 'Actions',
          kind: 'actions',
          cell: (holder) => holder.email !== me.email && <HolderMenu holder={holder} />,
        },
      ]}
    />
  );
}
