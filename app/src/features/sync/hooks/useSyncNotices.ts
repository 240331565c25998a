import { useEffect, useRef } from 'react';

import { useToast } from '../../../components';
import { useAccountState } from '../../../hooks';
import { selectRefusedCount } from '../syncState';

/** Says once when sync starts to need the owner, whichever screen is open. */
export function useSyncNotices(): void {
  const expired = useAccountState(state => state.status.sessionExpired);
  const outdated = useAccountState(({ status: { recordsProblem } }) =>
    recordsProblem?.kind === 'outdated' ? recordsProblem.message : null,
  );
  const refused = useAccountState(selectRefusedCount);
  const known = useRef(refused);
  const toast = useToast();

  useEffect(() => {
    if (refused > known.current)
      toast('The server refused a change. It is kept under More, in Sync.');
    known.current = refused;
  }, [refused, toast]);

  useEffect(() => {
    if (expired) toast('Your session has ended. Renew it under More, in Sync.');
  }, [expired, toast]);

  useEffect(() => {
    if (outdated) toast(outdated);
  }, [outdated, toast]);
}
