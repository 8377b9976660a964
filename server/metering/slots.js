// What is true of a 15-minute slot, as bits.
export const KNOWN = 1;
export const ESTIMATED = 2;
/** Readings cover only part of the slot. */
export const PARTIAL = 4;
export const RESET = 8;

// Even the shortest day of float64 takes more bytes than this, and the longest of int32 fewer.
const FLOATS_FROM_BYTES = 640;

function fitsInt32(values) {
  for (let slot = 0; slot < values.length; slot += 1) {
    if ((values[slot] | 0) !== values[slot]) return false;
  }
  return true;
}

/**
 * Stored as the values in whole millionths (int32 where all fit, else float64), then a byte of flags
 * for each.
 */
export function packSlots({ values, slotFlags }) {
  const Values = fitsInt32(values) ? Int32Array : Float64Array;
  const flagsAt = values.length * Values.BYTES_PER_ELEMENT;
  const bytes = Buffer.allocUnsafe(flagsAt + values.length);
  new Values(bytes.buffer, bytes.byteOffset, values.length).set(values);
  bytes.set(slotFlags, flagsAt);
  return bytes;
}

/** Gives a stored day its `values` and `slotFlags`, which are only to be read. */
export function unpackSlots(row) {
  let { buffer, byteOffset } = row.slots;
  const { length } = row.slots;
  const width = length < FLOATS_FROM_BYTES ? 4 : 8;
  const count = length / (width + 1);
  row.slotFlags = new Uint8Array(buffer, byteOffset + count * width, count);
  if (byteOffset % width !== 0) {
    buffer = buffer.slice(byteOffset, byteOffset + length);
    byteOffset = 0;
  }
  row.values = new (width === 4 ? Int32Array : Float64Array)(buffer, byteOffset, count);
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
