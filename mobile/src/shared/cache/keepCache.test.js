import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { signInWith } from '../../../testing/signIn';
import { ApiError } from '../api/errors';
import { sealedStorage } from '../auth';
import { keepCache } from './keepCache';
import { CACHE_BYTES } from './packCache';

const answer = {
  access_token: 'access',
  refresh_token: 'refresh',
  expires_in: 900,
  user: { id: 'ada', role: 'operator' },
};

beforeEach(() => signInWith({ server: 'https://energy.example', answer, password: 'secret1' }));

async function launch(owner) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { restored, stop } = keepCache(client, owner);
  await restored;
  return { client, stop };
}

/** Runs the app once, and waits until what it loaded is stored. */
async function runWith(load) {
  const { client, stop } = await launch('ada');
  await load(client);
  client.setQueryData(['last'], 'written last');
  await waitFor(async () => expect(await sealedStorage.getItem('queries')).toMatch('written last'));
  stop();
}

test('data outlives a failed refresh, for its owner alone', async () => {
  await runWith(async (client) => {
    client.setQueryData(['dashboard'], { liveKw: 5 });
    await client.prefetchQuery({ queryKey: ['dashboard'], queryFn: () => Promise.reject(Error()) });
    await client.prefetchQuery({
      queryKey: ['search'],
      queryFn: () => 1,
      meta: { persist: false },
    });
  });

  const { client } = await launch('ada');
  expect(client.getQueryState(['dashboard'])).toMatchObject({ data: { liveKw: 5 }, error: null });
  expect(client.getQueryData(['search'])).toBeUndefined();
  expect((await launch('bob')).client.getQueryData(['dashboard'])).toBeUndefined();
});

test('data that the server has since refused is not kept', async () => {
  await runWith(async (client) => {
    client.setQueryData(['bill'], { total: 35 });
    const refuse = () => Promise.reject(new ApiError({ status: 403 }));
    await client.prefetchQuery({ queryKey: ['bill'], queryFn: refuse });
  });
  expect((await launch('ada')).client.getQueryData(['bill'])).toBeUndefined();
});

test('long lists stay within the limit, and do not crowd out older small answers', async () => {
  await runWith((client) => {
    client.setQueryData(['bill'], { total: 35 }, { updatedAt: 1 });
    for (let list = 2; list < 20; list += 1) {
      client.setQueryData(['list', list], '電'.repeat(50_000), { updatedAt: list });
    }
  });

  const stored = new TextEncoder().encode(await sealedStorage.getItem('queries'));
  expect(stored.length).toBeLessThan(CACHE_BYTES);
  const { client } = await launch('ada');
  expect(client.getQueryData(['bill'])).toEqual({ total: 35 });
  expect(client.getQueryData(['list', 19])).toBeDefined();
  expect(client.getQueryData(['list', 2])).toBeUndefined();
});

test('a damaged cache is dropped', async () => {
  await sealedStorage.setItem('queries', '{"buster":');
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const error = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch('ada');
  [warn, error].forEach((spy) => spy.mockRestore());
  expect(await sealedStorage.getItem('queries')).toBeNull();
});
