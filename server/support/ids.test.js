import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from './ids.js';

test('ids are UUIDs that keep their order while the clock stands still or goes back', (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.UTC(2030, 0) });
  const ids = Array.from({ length: 5000 }, newId);
  t.mock.timers.setTime(Date.UTC(2029, 0));
  ids.push(newId());
  assert.deepEqual([...new Set(ids)].sort(), ids);
  assert.ok(
    ids.every((id) => /^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/.test(id)),
  );
});
