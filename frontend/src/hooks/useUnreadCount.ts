import { useUnread } from '../services/chat/queries';
import { useAppSelector } from '../store';

export function useUnreadCount(): number {
  const chats = useAppSelector(
    ({ account: { user } }) =>
      (user?.role === 'member' && !user.careSealed) || user?.role === 'therapist',
  );
  const { data } = useUnread(chats);
  return chats && data ? data.count : 0;
}
