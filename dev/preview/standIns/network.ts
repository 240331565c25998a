import type { Network } from '../../../app/src/services';
import { NETWORK_CHANNEL } from '../switches';

const POLL_MS = 2000;

export const network: Network = {
  watch(healthUrl, onChange) {
    const channel = new BroadcastChannel(NETWORK_CHANNEL);
    let newestProbe = 0;
    let known: boolean | undefined;

    function report(reachable: boolean): void {
      if (reachable !== known) onChange((known = reachable));
    }

    async function probe(): Promise<void> {
      const thisProbe = ++newestProbe;
      const reachable = await fetch(healthUrl, { cache: 'no-store' }).then(
        response => response.ok,
        () => false,
      );
      if (thisProbe === newestProbe) report(reachable);
    }

    const timer = setInterval(probe, POLL_MS);
    channel.onmessage = ({ data: wentOffline }) => {
      // A phone hears of a lost connection at once, however brief the loss.
      if (wentOffline) report(false);
      probe();
    };
    window.ononline = window.onoffline = probe;
    probe();
    return () => {
      newestProbe++;
      clearInterval(timer);
      channel.close();
      window.ononline = window.onoffline = null;
    };
  },
};
