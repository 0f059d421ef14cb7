import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { useAccount } from '../../frame/account';
import { AdminsCard } from './AdminsCard';

export function AdminsPage(): ReactNode {
  return (
    <Page
      title="Admins"
      lead="Admins keep the roster and create challenges. They take no seat, and never see who has joined or what anyone does."
    >
      <AdminsCard companyId={useAccount().companyId ?? ''} />
    </Page>
  );
}
