const ADDRESS =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;

type ServerAddress = { url: string } | { error: string };

/**
 * Reads a typed address into the one spelling under which the phone files that
 * server's records. Without a scheme it means HTTPS.
 */
export function parseServerAddress(
  text: string,
  allowsPlainHttp: boolean,
): ServerAddress {
  const [, scheme = 'https', host, port = '', path = ''] =
    ADDRESS.exec(text.trim()) ?? [];
  if (!host) return { error: 'Enter an address such as almirah.example.com' };

  const origin = `${scheme}://${host}${port}`.toLowerCase();
  if (origin.startsWith('http:') && !allowsPlainHttp)
    return { error: 'Use an address that starts with https://' };
  return { url: origin + path };
}

/** The address as people say it, without its scheme. */
export function serverName(url: string): string {
  return url.replace(/^https?:\/\//, '');
}

/** Records still sync, and pictures can be deleted, while its disk is full. */
export function healthUrl(serverUrl: string): string {
  return `${serverUrl}/health?media=false`;
}
