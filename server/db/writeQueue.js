// Each waiter watches a place of its own, so the end of a turn wakes only the next in line.
const PLACES = 256;
const NEXT_TICKET = PLACES;
const placeOf = (ticket) => ticket & (PLACES - 1);

/** Shared memory, in which the threads of one process queue for SQLite's one write lock. */
export const newWriteQueue = () => new Int32Array(new SharedArrayBuffer(4 * (PLACES + 1)));

/**
 * Waits for this writer's turn, and gives a function that ends it. Left to SQLite, writers would
 * poll for the lock, and a stream of ingests could starve a sign-in.
 */
export async function takeTurn(queue) {
  const ticket = Atomics.add(queue, NEXT_TICKET, 1);
  for (let called; (called = Atomics.load(queue, placeOf(ticket))) !== ticket;) {
    await Atomics.waitAsync(queue, placeOf(ticket), called).value;
  }
  return () => {
    Atomics.store(queue, placeOf(ticket + 1), ticket + 1);
    Atomics.notify(queue, placeOf(ticket + 1));
  };
}
