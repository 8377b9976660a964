/** An amount of use between two instants: an interval, or a step from one register read to the next. */
export class Measure {
  constructor(from, to, amount, opening = null, closing = null) {
    this.from = from;
    this.to = to;
    this.amount = amount;
    this.opening = opening;
    this.closing = closing;
    this.estimated = false;
    this.reset = false;
  }
}
