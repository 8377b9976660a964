// A series is stored little-endian: a byte of flags, every value, and then each column of whole
// milliseconds (times, and for intervals durations). Writing is most of an ingest's time, so the
// flags allow a shorter form for what most meters send.

/** Values are int32 thousandths, and not float64. */
const THOUSANDTHS = 1;
/** Each column is its first number (uint32) and its step (int32), and not a uint32 for each value. */
const EVEN = 2;

// Shorter series gain nothing, and their steps might not fit.
const SHORTEST_EVEN = 4;

function risesEvenly(column) {
  const step = column[1] - column[0];
  for (let index = 2; index < column.length; index += 1) {
    if (column[index] - column[index - 1] !== step) return false;
  }
  return true;
}

const toThousandths = (value) => Math.floor(value * 1000 + 0.5) | 0;
const fitsThousandths = (value) => Object.is(toThousandths(value) / 1000, value);
const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export function packSeries(values, columns) {
  const count = values.length;
  if (count === 0) return null;
  const isShort = values.every(fitsThousandths);
  const isEven = count >= SHORTEST_EVEN && columns.every(risesEvenly);
  const columnSize = isEven ? 8 : count * 4;
  let at = 1 + count * (isShort ? 4 : 8);
  const bytes = Buffer.allocUnsafe(at + columns.length * columnSize);
  bytes[0] = (isShort ? THOUSANDTHS : 0) | (isEven ? EVEN : 0);
  const view = viewOf(bytes);
  for (let index = 0; index < count; index += 1) {
    if (isShort) view.setInt32(1 + index * 4, toThousandths(values[index]), true);
    else view.setFloat64(1 + index * 8, values[index], true);
  }
  for (const column of columns) {
    if (isEven) {
      view.setUint32(at, column[0], true);
      view.setInt32(at + 4, column[1] - column[0], true);
    } else {
      for (let index = 0; index < count; index += 1) {
        view.setUint32(at + index * 4, column[index], true);
      }
    }
    at += columnSize;
  }
  return bytes;
}

/** Gives the values, and then each of the `columnCount` columns. */
export function unpackSeries(bytes, columnCount) {
  const isShort = (bytes[0] & THOUSANDTHS) !== 0;
  const isEven = (bytes[0] & EVEN) !== 0;
  const valueSize = isShort ? 4 : 8;
  const count = isEven
    ? (bytes.length - 1 - 8 * columnCount) / valueSize
    : (bytes.length - 1) / (valueSize + 4 * columnCount);
  const view = viewOf(bytes);
  const values = [];
  for (let index = 0; index < count; index += 1) {
    values[index] = isShort
      ? view.getInt32(1 + index * 4, true) / 1000
      : view.getFloat64(1 + index * 8, true);
  }
  const unpacked = [values];
  let at = 1 + count * valueSize;
  for (; unpacked.length <= columnCount; at += isEven ? 8 : count * 4) {
    const column = [];
    if (isEven) {
      const [first, step] = [view.getUint32(at, true), view.getInt32(at + 4, true)];
      for (let index = 0; index < count; index += 1) column[index] = first + index * step;
    } else {
      for (let index = 0; index < count; index += 1)
        column[index] = view.getUint32(at + index * 4, true);
    }
    unpacked.push(column);
  }
  return unpacked;
}
