import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

/** Asks before unsaved work or an unfinished upload is left behind. */
export function useLeaveGuard(isDirty: () => boolean): void {
  const uploading = useIsMutating({ mutationKey: ['upload'] }) > 0;
  const unsaved = (): boolean => uploading || isDirty();
  const blocker = useBlocker(unsaved);
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    if (confirm('Leave without saving?')) blocker.proceed();
    else blocker.reset();
  }, [blocker]);
  useBeforeUnload((event) => unsaved() && event.preventDefault());
}
