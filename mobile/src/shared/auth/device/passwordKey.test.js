import { pbkdf2Sync } from 'node:crypto';

const { chooseRounds, stretch } = jest.requireActual('./passwordKey');

test('the phone stretches a password as any PBKDF2-SHA256 does', async () => {
  const [password, salt] = [Uint8Array.of(1, 2, 3), Uint8Array.of(4, 5, 6)];
  const expected = pbkdf2Sync(password, salt, 100, 32, 'sha256');
  expect([...(await stretch(password, salt, 100))]).toEqual([...expected]);
});

test.each([
  [25, 20_000],
  [400, 10_000],
  [0, 600_000],
])('a phone that takes %i ms for the trial gets %i rounds', async (ms, rounds) => {
  const clock = jest.spyOn(performance, 'now').mockReturnValueOnce(0).mockReturnValue(ms);
  expect(await chooseRounds()).toBe(rounds);
  clock.mockRestore();
});
