import { AppState } from 'react-native';
import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../services';

const PROBE_MS = 15_000;
const PAUSE_MS = { reachable: 60_000, unreachable: 5000 };

// NetInfo only tells when the connection changes. Its verdict is about the
// internet, which a home server does not need, and it would ask Google for it.
NetInfo.configure({ reachabilityShouldRun: () => false });

async function answers(healthUrl: string): Promise<boolean> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), PROBE_MS);
  try {
    const { ok, headers } = await fetch(healthUrl, {
      headers: { 'Cache-Control': 'no-cache' },
      signal: request.signal,
    });
    // A captive portal also answers 200, but with a web page.
    return ok && /json/.test(headers.get('content-type') ?? '');
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

export const network: Network = {
  watch(healthUrl, onChange) {
    let stopped = false;
    let newestProbe = 0;
    let known: boolean | undefined;
    let pause: ReturnType<typeof setTimeout> | undefined;

    async function probe(): Promise<void> {
      clearTimeout(pause);
      const thisProbe = ++newestProbe;
      const reachable = await answers(healthUrl);
      if (stopped || thisProbe !== newestProbe) return;
      pause = setTimeout(
        probe,
        reachable ? PAUSE_MS.reachable : PAUSE_MS.unreachable,
      );
      if (reachable !== known) onChange((known = reachable));
    }

    // It also reports the connection that there is now.
    const stopListening = NetInfo.addEventListener(probe);
    const waking = AppState.addEventListener('change', state => {
      if (state === 'active') void probe();
    });
    return () => {
      stopped = true;
      clearTimeout(pause);
      stopListening();
      waking.remove();
    };
  },
};
