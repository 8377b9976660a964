/** A first rise this many times steeper than any later one is the logger starting, not use. */
const IMPLAUSIBLE_START = 100;

const slope = (from, to) => (to.value - from.value) / (to.at - from.at);

/** A register cannot drop to 0 and then carry on from where it was. */
function comesBackFromZero(entries) {
  let high = 0;
  return entries.some(({ value }, index) => {
    const back = high > 0 && value >= high && entries[index - 1].value === 0;
    if (value > 0) high = value;
    return back;
  });
}

function leapsFromZero(entries, firstRead) {
  let steepest = 0;
  for (let index = firstRead + 1; index < entries.length; index += 1) {
    steepest = Math.max(steepest, slope(entries[index - 1], entries[index]));
  }
  const first = slope(entries[firstRead - 1], entries[firstRead]);
  return steepest > 0 && first > steepest * IMPLAUSIBLE_START;
}

/**
 * Whether a register file writes 0 for "no reading". Left in, its first zeros would bill all that
 * the meter had ever counted; taken out of a new meter's file, they would lose its first use.
 */
export function zeroMeansBlank(entries) {
  if (comesBackFromZero(entries)) return true;
  const firstRead = entries.findIndex(({ value }) => value > 0);
  if (firstRead < 1) return false;
  return entries.at(-1).value === 0 || leapsFromZero(entries, firstRead);
}
