import { useIsFocused } from '@react-navigation/native';
import { chatApi } from '@respite/core/chat/chat-api';
import { chatEvents } from '@respite/core/chat/message';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { api } from '../../services/api';
import { refreshSummaries } from '../../services/chat/queries';
import { useSocketConnected, useSocketEvent } from '../../services/socket';
import { notify } from '../../services/socketRequest';

/** Whether this screen is in front of someone, with the server there to be told. */
function useWatching(): boolean {
  const foreground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const focused = useIsFocused();
  return useSocketConnected() && foreground && focused;
}

/** Says that the thread is on this screen, and returns whether it is on the other person's. */
export function usePresence(conversationId: string | undefined): boolean {
  const watching = useWatching();
  const [otherIsHere, setOtherIsHere] = useState(false);
  useSocketEvent(chatEvents.presence, (presence) => {
    if (presence.conversationId === conversationId) setOtherIsHere(presence.online);
  });
  useEffect(() => {
    if (!watching || !conversationId) return;
    notify(chatEvents.presence, { conversationId, online: true });
    return () => notify(chatEvents.presence, { conversationId, online: false });
  }, [watching, conversationId]);
  return watching && otherIsHere;
}

export function useMarkRead(id: string, seq: number | undefined): void {
  const watching = useWatching();
  useEffect(() => {
    // If this fails the badge stays, until the next message or visit.
    if (watching && seq)
      api
        .call(chatApi.markRead, { params: { id }, body: { seq } })
        .then(refreshSummaries, () => {});
  }, [watching, id, seq]);
}
