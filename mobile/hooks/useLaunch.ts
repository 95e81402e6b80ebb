import { useEffect, useState } from 'react';

import type { Accounts } from '@/services/account/accounts';
import { launch } from '@/services/launch';

type Launch = { accounts?: Accounts; failure?: string };

export function useLaunch(): Launch & { retry(): void } {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Launch>({});
  useEffect(() => {
    launch().then(
      (accounts) => setOutcome({ accounts }),
      // Whoever has to mend a launch that fails needs its own words, whatever kind of error it is.
      (error: unknown) => setOutcome({ failure: error instanceof Error ? error.message : String(error) }),
    );
  }, [attempt]);
  return { ...outcome, retry: () => setAttempt(attempt + 1) };
}
