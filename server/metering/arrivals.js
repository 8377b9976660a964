const COLUMNS = ['times', 'durations', 'amounts', 'powers'];

/**
 * One meter's new readings, as columns of plain numbers, which cost the garbage collector nothing.
 * NaN is a value that was not sent. An amount is an interval's use, or else a register.
 */
class Arrival {
  times = [];
  durations = [];
  amounts = [];
  powers = [];
  #isInOrder = true;

  constructor(meter) {
    this.meter = meter;
  }

  get count() {
    return this.times.length;
  }

  get from() {
    return this.times[0];
  }

  get to() {
    return this.times[this.times.length - 1];
  }

  addRead(at, register, power) {
    this.#add(at, NaN, register ?? NaN, power ?? NaN);
  }

  addInterval(start, duration, value) {
    this.#add(start, duration, value, NaN);
  }

  #add(time, duration, amount, power) {
    if (this.times.length > 0 && time < this.to) this.#isInOrder = false;
    this.times.push(time);
    this.durations.push(duration);
    this.amounts.push(amount);
    this.powers.push(power);
  }

  /** Readings of one instant keep their order, so that the last of them stands. */
  inTimeOrder() {
    if (this.#isInOrder) return this;
    const { times } = this;
    const order = [...times.keys()].sort((a, b) => times[a] - times[b]);
    for (const column of COLUMNS) this[column] = order.map((index) => this[column][index]);
    return this;
  }
}

/** Gathers readings by meter. */
export class Arrivals {
  #byMeterId = new Map();

  of(meter) {
    let arrival = this.#byMeterId.get(meter.id);
    if (!arrival) this.#byMeterId.set(meter.id, (arrival = new Arrival(meter)));
    return arrival;
  }

  ofEachMeter() {
    return [...this.#byMeterId.values()]
      .filter((arrival) => arrival.count > 0)
      .map((arrival) => arrival.inTimeOrder());
  }
}
