/** Counts events by name. */
export class Counters {
  private readonly counts = new Map<string, number>();

  increment(name: string, amount = 1): void {
    this.counts.set(name, this.getCount(name) + amount);
  }

  getCount(name: string): number {
    return this.counts.get(name) ?? 0;
  }

  toRecord(): Record<string, number> {
    return Object.fromEntries(this.counts);
  }
}
