import { useEffect } from 'react';

import { useAccount, useAttempt } from '../../../hooks';
import { adoptLocalTouchUps } from '../localTouchUps';

export function useLocalTouchUps(): void {
  const account = useAccount();
  const attempt = useAttempt();
  useEffect(
    () => void attempt(adoptLocalTouchUps(account)),
    [account, attempt],
  );
}
