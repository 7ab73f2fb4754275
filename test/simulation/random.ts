import { createHash } from 'node:crypto';
import { v4 as uuidV4 } from 'uuid';

/** Pseudo-random values that depend only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return min + (this.drawBytes().readUInt32BE() % (max - min + 1));
  }

  drawBoolean(percent: number): boolean {
    return this.drawInteger(1, 100) <= percent;
  }

  drawItem<T>(items: readonly T[]): T | undefined {
    return items.length === 0 ? undefined : items[this.drawInteger(0, items.length - 1)];
  }

  drawUuid(): string {
    return uuidV4({ random: this.drawBytes() });
  }

  private drawBytes(): Buffer {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
  }
}
