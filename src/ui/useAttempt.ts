import { useCallback } from 'react';

import { messageOf } from '@/core/errors';

import { useToast } from './Toast';

/** Resolves to whether `work` succeeded. A failure is shown as `failureLead`, then its cause. */
type Attempt = (failureLead: string, work: () => Promise<unknown>) => Promise<boolean>;

export function useAttempt(): Attempt {
  const showToast = useToast();
  return useCallback(
    async (failureLead, work) => {
      // An earlier error or offer to undo no longer describes what is stored.
      showToast(null);
      try {
        await work();
        return true;
      } catch (error) {
        showToast({ message: `${failureLead} ${messageOf(error)}`, isError: true });
        return false;
      }
    },
    [showToast],
  );
}
