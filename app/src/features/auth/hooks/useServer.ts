import { useEffect, useState } from 'react';

import { healthUrl, parseServerAddress } from '../../../api';
import { useServices } from '../../../services';

/** Belongs to no account, so it outlives sign-out. */
const LAST_SERVER_KEY = 'server';

interface Server {
  url: string | null;
  reachable: boolean;
  choose(url: string): void;
}

/** The server to sign in to: the last one chosen, or else the build's own. */
export function useServer(): Server {
  const { device, network, storage } = useServices();
  const [chosen, setChosen] = useState<string | null>(null);
  const [unreachableUrl, setUnreachableUrl] = useState<string | null>(null);

  const address = parseServerAddress(
    chosen ?? device.defaultServerUrl ?? '',
    device.allowsPlainHttp,
  );
  const url = 'url' in address ? address.url : null;

  useEffect(() => {
    storage.getItem(LAST_SERVER_KEY).then(setChosen, () => null);
  }, [storage]);

  useEffect(() => {
    if (!url) return;
    return network.watch(healthUrl(url), reachable =>
      setUnreachableUrl(reachable ? null : url),
    );
  }, [network, url]);

  return {
    url,
    reachable: !url || url !== unreachableUrl,
    choose(next) {
      setChosen(next);
      storage.setItem(LAST_SERVER_KEY, next).catch(() => null);
    },
  };
}
