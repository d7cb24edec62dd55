import { createHash } from 'node:crypto';

/** A seeded generator. Each actor has its own, so that timing does not change its sequence. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from `min` to `max`, both included. */
  drawInteger(min: number, max: number): number {
    const digest = createHash('sha256').update(`${this.seed} ${this.drawCount++}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  drawBoolean(percentTrue: number): boolean {
    return this.drawInteger(1, 100) <= percentTrue;
  }

  drawElement<Element>(elements: readonly Element[]): Element {
    const element = elements[this.drawInteger(0, Math.max(elements.length - 1, 0))];
    if (element === undefined) throw new Error('elements is empty.');
    return element;
  }

  /** Returns up to `count` distinct elements in random order. */
  drawSample<Element>(elements: readonly Element[], count: number): Element[] {
    const remaining = [...elements];
    return Array.from({ length: Math.min(count, elements.length) }).flatMap(() =>
      remaining.splice(this.drawInteger(0, remaining.length - 1), 1),
    );
  }
}
