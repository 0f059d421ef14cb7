import { chatEvents } from '@respite/core/chat/message';
import { useEffect, type ReactNode } from 'react';
import { sendUnsent } from '../../services/chat/outbox';
import { chatKeys, noteArrival, refreshSummaries } from '../../services/chat/queries';
import { queryClient } from '../../services/queryClient';
import { useSocketConnected, useSocketEvent } from '../../services/socket';

const RETRY_EVERY_MS = 10_000;

/** Takes in new messages, and at each connection catches up and sends what is queued. */
export function ChatEffects(): ReactNode {
  const connected = useSocketConnected();

  useSocketEvent(chatEvents.new, (message) => {
    noteArrival(message);
    void refreshSummaries();
  });

  useEffect(() => {
    if (!connected) return;
    void queryClient.invalidateQueries({ queryKey: chatKeys.all });
    void sendUnsent();
    const timer = setInterval(sendUnsent, RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [connected]);

  return null;
}
