import { expect, test } from 'vitest';

import { readAiSettings } from './settings';

test('there is no model, and no default address, until one is given', () => {
  expect(readAiSettings({ AI_BASE_URL: '' })).toMatchObject({
    text: null,
    image: null,
  });
});

test('text and pictures are set apart', () => {
  const env = { AI_BASE_URL: 'http://localhost:8080/v1/', AI_MODEL: 'small' };
  expect(readAiSettings(env)).toMatchObject({
    text: {
      baseUrl: 'http://localhost:8080/v1',
      apiKey: null,
      timeoutMs: 30_000,
      maxTokens: 16_000,
    },
    image: null,
  });
});

test('a picture gets four minutes, and the operator sets the token limit', () => {
  const url = 'http://localhost:8080/v1';
  const env = {
    AI_BASE_URL: url,
    AI_MODEL: 'small',
    AI_MAX_TOKENS: '2000',
    AI_IMAGE_BASE_URL: url,
    AI_IMAGE_MODEL: 'large',
  };
  expect(readAiSettings(env)).toMatchObject({
    text: { maxTokens: 2000 },
    image: { timeoutMs: 240_000 },
  });
});

test.each([
  [{ AI_MAX_TOKENS: '0' }, 'AI_MAX_TOKENS'],
  [{ AI_BASE_URL: 'http://localhost/v1' }, 'AI_MODEL'],
  [{ AI_IMAGE_API_KEY: 'key' }, 'AI_IMAGE_BASE_URL'],
  [{ AI_BASE_URL: 'localhost:8080', AI_MODEL: 'small' }, 'http or https'],
  [{ AI_TIMEOUT_SECONDS: 'soon' }, 'AI_TIMEOUT_SECONDS'],
])('%o is refused at start', (env, named) => {
  expect(() => readAiSettings(env)).toThrow(named);
});
