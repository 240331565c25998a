import type { Network } from '../../../app/src/services';
import { NETWORK_CHANNEL } from '../switches';

const POLL_MS = 2000;

export const network: Network = {
  watch(healthUrl, onChange) {
    const channel = new BroadcastChannel(NETWORK_CHANNEL);
    let newestProbe = 0;
    let known: boolean | undefined;

    async function probe(): Promise<void> {
      const thisProbe = ++newestProbe;
      const reachable = await fetch(healthUrl, { cache: 'no-store' }).then(
        response => response.ok,
        () => false,
      );
      if (thisProbe === newestProbe && reachable !== known)
        onChange((known = reachable));
    }

    const timer = setInterval(probe, POLL_MS);
    channel.onmessage = window.ononline = window.onoffline = probe;
    probe();
    return () => {
      newestProbe++;
      clearInterval(timer);
      channel.close();
      window.ononline = window.onoffline = null;
    };
  },
};
