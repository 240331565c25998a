import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../services';

/** A captive portal also answers 200, but with a web page. */
async function isOurServer(response: Response): Promise<boolean> {
  return response.ok && /json/.test(response.headers.get('content-type') ?? '');
}

export const network: Network = {
  watch(healthUrl, onChange) {
    NetInfo.configure({
      reachabilityUrl: healthUrl,
      reachabilityMethod: 'GET',
      reachabilityTest: isOurServer,
      // Android's own answer is about the internet, not about our server.
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isInternetReachable }) => {
      if (typeof isInternetReachable === 'boolean')
        onChange(isInternetReachable);
    });
  },
};
