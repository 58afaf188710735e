import {createHash} from 'node:crypto';

/** A sequence of choices that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 up to, but not including, `upperBound`. */
  drawInteger(upperBound: number): number {
    return Math.floor(this.drawFraction() * upperBound);
  }

  drawBoolean(probability = 0.5): boolean {
    return this.drawFraction() < probability;
  }

  drawOption<Option>(options: readonly [Option, ...Option[]]): Option {
    return this.drawItem(options)!;
  }

  /** Returns undefined when `items` is empty. */
  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }

  /** Each entry is an item and its integer weight. */
  drawWeightedItem<Item>(entries: [Item, number][]): Item {
    return this.drawItem(
      entries.flatMap(([item, weight]) => Array<Item>(weight).fill(item)),
    )!;
  }

  private drawFraction(): number {
    const digest = createHash('sha256')
      .update(`${this.seed}:${this.drawCount++}`)
      .digest();
    return digest.readUInt32BE() / 2 ** 32;
  }
}
