import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { network } from '../src/native/network';

const HEALTH = 'https://home.example/health';

/** Only Android has a verdict of its own. */
const wifi = isInternetReachable => ({
  type: 'wifi',
  isConnected: true,
  ...(Platform.OS === 'android' && { isInternetReachable }),
});
const answer = type => async () =>
  new Response('', { headers: { 'content-type': type } });
const server = answer('application/json');
const silence = (_, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
const wait = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

function connectTo(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  return wait(0);
}

let stop;
async function watching(fetcher) {
  const reports = [];
  jest.spyOn(globalThis, 'fetch').mockClear().mockImplementation(fetcher);
  stop = network.watch(HEALTH, reachable => reports.push(reachable));
  await wait(0);
  return reports;
}

jest.useFakeTimers();
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(wifi(false));
afterEach(() => stop());

test('a home server is reached without the internet, and nobody else is asked', async () => {
  const reports = await watching(server);
  await connectTo(wifi(false));
  await wait(120);
  expect(reports).toEqual([true]);
  expect([...new Set(fetch.mock.calls.map(([url]) => url))]).toEqual([HEALTH]);
});

test('a captive portal is not the server, which is found once it answers', async () => {
  const reports = await watching(answer('text/html'));
  await connectTo(wifi(true));
  expect(reports).toEqual([false]);
  fetch.mockImplementation(server);
  await wait(5);
  expect(reports).toEqual([false, true]);
});

test('a probe left hanging on the last connection does not count', async () => {
  const reports = await watching(silence);
  fetch.mockImplementation(server);
  await connectTo(wifi(true));
  await wait(20);
  expect(reports).toEqual([true]);
});

test('silence means unreachable, and stopping ends the probes', async () => {
  const reports = await watching(silence);
  await wait(15);
  expect(reports).toEqual([false]);
  stop();
  fetch.mockClear();
  await connectTo(wifi(true));
  await wait(120);
  expect(fetch).not.toHaveBeenCalled();
});
