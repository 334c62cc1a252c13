import { memoized } from './memoized';

/**
 * A long list of few different values, such as a roster's cells. It is kept outside the JavaScript heap, which is let
 * grow to four times what it holds before it is collected.
 */
export class CompactList<Value> {
  length = 0;
  private readonly values: Value[] = [];
  private readonly numberOf = memoized((value: Value) => this.values.push(value) - 1);
  private readonly numbers: Uint32Array;

  constructor(capacity: number) {
    this.numbers = new Uint32Array(capacity);
  }

  push(value: Value) {
    if (this.length === this.numbers.length) throw new RangeError('The list is full');
    this.numbers[this.length++] = this.numberOf(value);
  }

  at(index: number): Value | undefined {
    return index < this.length ? this.values[this.numbers[index] ?? 0] : undefined;
  }
}
