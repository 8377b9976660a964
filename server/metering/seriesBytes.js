// A series is stored little-endian: every value (float64), then each column of whole milliseconds
// (times, and for intervals durations) as uint32. Where every column rises evenly, as most do, each
// is only its first number and its step (int32), and a last byte makes the length odd to say so.

// Shorter series gain nothing, and their steps might not fit.
const SHORTEST_EVEN = 4;

function risesEvenly(column) {
  const step = column[1] - column[0];
  for (let index = 2; index < column.length; index += 1) {
    if (column[index] - column[index - 1] !== step) return false;
  }
  return true;
}

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export function packSeries(values, columns) {
  const count = values.length;
  if (count === 0) return null;
  const isEven = count >= SHORTEST_EVEN && columns.every(risesEvenly);
  const columnSize = isEven ? 8 : count * 4;
  const bytes = Buffer.allocUnsafe(count * 8 + columns.length * columnSize + (isEven ? 1 : 0));
  const view = viewOf(bytes);
  for (let index = 0; index < count; index += 1) view.setFloat64(index * 8, values[index], true);
  let at = count * 8;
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
  if (isEven) bytes[at] = 0;
  return bytes;
}

/** Gives the values, and then each of the `columnCount` columns. */
export function unpackSeries(bytes, columnCount) {
  const isEven = bytes.length % 2 === 1;
  const count = isEven
    ? (bytes.length - 1) / 8 - columnCount
    : bytes.length / (8 + 4 * columnCount);
  const view = viewOf(bytes);
  const values = new Array(count);
  for (let index = 0; index < count; index += 1) values[index] = view.getFloat64(index * 8, true);
  const unpacked = [values];
  for (let at = count * 8; unpacked.length <= columnCount; at += isEven ? 8 : count * 4) {
    const column = new Array(count);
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
