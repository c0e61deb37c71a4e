import { type RandomGenerator, unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const RESOLUTION = 2 ** 30;

export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** Returns an integer in [0, `limit`). */
  drawInteger(limit = RESOLUTION) {
    return unsafeUniformIntDistribution(0, limit - 1, this.generator);
  }

  drawBoolean(probability: number) {
    return this.drawInteger() < probability * RESOLUTION;
  }

  drawItem<Item>(items: Item[]) {
    return items[this.drawInteger(items.length)]!;
  }
}
