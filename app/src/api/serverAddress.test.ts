import { expect, it } from 'vitest';

import { parseServerAddress } from './serverAddress';

it.each([
  [' Almirah.Example.com ', 'https://almirah.example.com'],
  ['HTTPS://example.com:8443/Home/', 'https://example.com:8443/Home'],
  ['https://[::1]:3000', 'https://[::1]:3000'],
])('reads "%s" as %s', (text, url) => {
  expect(parseServerAddress(text, false)).toEqual({ url });
});

it.each([
  '',
  'my server',
  'ftp://example.com',
  'https://me@example.com',
  'example.com/?next=x',
])('refuses "%s"', text =>
  expect(parseServerAddress(text, true)).toHaveProperty('error'),
);

it('accepts plain HTTP only outside release builds', () => {
  const url = 'http://localhost:3000';
  expect(parseServerAddress(url, true)).toEqual({ url });
  expect(parseServerAddress(url, false)).toEqual({
    error: expect.stringContaining('https://'),
  });
});
