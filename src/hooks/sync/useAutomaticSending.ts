import { useEffect } from 'react';

import { getBackoffDelay } from '@/lib/sync/backoff';
import { openPasswordPrompt, useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

import { showResultToasts } from './syncToasts';
import { useCanReachServer } from './useCanReachServer';
import type { RequestSync } from './useCoordinator';
import { useOutbox } from './useOutbox';

/** Merges saves that follow each other, such as several additions to a hotlist, into one push. */
const DEBOUNCE_DELAY_MS = 250;
const INITIAL_RETRY_DELAY_MS = 15_000;

/** Pushes on save, reconnect and foreground, and retries with backoff until nothing is queued. */
export function useAutomaticSending(requestSync: RequestSync): void {
  const isEnabled = useSettings((settings) => settings.sendAutomatically);
  const canReachServer = useCanReachServer();
  const hasToken = useSession((session) => session.token !== null);
  const { fingerprint } = useOutbox();

  useEffect(() => {
    if (!isEnabled || !canReachServer || fingerprint === '') return;
    if (!hasToken) return openPasswordPrompt();
    let isCurrent = true;
    let attemptCount = 0;
    let timer = setTimeout(sendQueue, DEBOUNCE_DELAY_MS);

    async function sendQueue() {
      const report = await requestSync({ scope: 'transactions' });
      if (report) showResultToasts(report);
      if (isCurrent) {
        timer = setTimeout(sendQueue, getBackoffDelay(INITIAL_RETRY_DELAY_MS, attemptCount++));
      }
    }

    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isEnabled, canReachServer, hasToken, fingerprint, requestSync]);
}
