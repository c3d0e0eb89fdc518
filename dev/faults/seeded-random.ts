import { createHash } from 'node:crypto';

/** A deterministic random source: the same `seed` yields the same sequence. */
export class SeededRandom {
  private callCount = 0;

  constructor(private readonly seed: number) {}

  /** Returns a value in [0, 1). */
  readonly nextFloat = (): number => {
    this.callCount += 1;
    return createHash('md5').update(`${this.seed}/${this.callCount}`).digest().readUInt32BE() / 2 ** 32;
  };

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  /** Returns an integer in [0, limit). */
  nextInt(limit: number): number {
    return Math.floor(this.nextFloat() * limit);
  }

  pickOne<Item>(items: readonly [Item, ...Item[]]): Item {
    return items[this.nextInt(items.length)] ?? items[0];
  }
}
