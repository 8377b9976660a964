// What is true of a 15-minute slot, as bits.
export const KNOWN = 1;
export const ESTIMATED = 2;
/** Readings cover only part of the slot. */
export const PARTIAL = 4;
export const RESET = 8;

/** Stored as the values (64-bit floats holding whole millionths), then a byte of flags for each. */
export function packSlots({ values, slotFlags }) {
  const bytes = Buffer.allocUnsafe(values.length * 9);
  new Float64Array(bytes.buffer, bytes.byteOffset, values.length).set(values);
  bytes.set(slotFlags, values.length * 8);
  return bytes;
}

/** Gives a stored day its `values` and `slotFlags`. */
export function unpackSlots(row) {
  const { buffer, byteOffset, length } = row.slots;
  const count = length / 9;
  row.values = new Float64Array(buffer, byteOffset, count);
  row.slotFlags = new Uint8Array(buffer, byteOffset + count * 8, count);
  return row;
}

/** A day's row from its slots. */
export function dayFromSlots(day, values, slotFlags) {
  let total = 0;
  let flags = 0;
  let knownSlots = 0;
  for (let slot = 0; slot < values.length; slot += 1) {
    total += values[slot];
    flags |= slotFlags[slot];
    knownSlots += slotFlags[slot] & KNOWN;
  }
  return { day, total, flags, knownSlots, opening: null, closing: null, values, slotFlags };
}
