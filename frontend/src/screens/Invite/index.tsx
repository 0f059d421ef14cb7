import type { ReactNode } from 'react';
import { useAppSelector } from '../../store';
import { AlreadySignedIn } from './AlreadySignedIn';
import { Joining } from './Joining';

export default function Invite(): ReactNode {
  const { standing, user } = useAppSelector((state) => state.account);
  return user && standing !== 'expired' ? <AlreadySignedIn email={user.email} /> : <Joining />;
}
