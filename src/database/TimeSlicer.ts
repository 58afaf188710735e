import type {Scheduler} from '../services/system';

/** A third of a frame, which leaves the rest for input and rendering. */
const SLICE_DURATION_MS = 5;

interface Slice {
  endTime: number;
  /** Resolves when the thread is next idle, which ends the slice. */
  nextIdle: Promise<void>;
}

/**
 * Splits long work into slices, between which the JavaScript thread handles input.
 * The phone's SQLite adapter is synchronous, so awaiting a query does not yield.
 */
export class TimeSlicer {
  private slice: Slice | null = null;

  constructor(private readonly scheduler: Scheduler) {}

  /** Waits for the thread to be idle if the current slice has expired. */
  async yieldIfExpired(): Promise<void> {
    if (this.slice && Date.now() >= this.slice.endTime) {
      await this.slice.nextIdle;
    }
    this.slice ??= {
      endTime: Date.now() + SLICE_DURATION_MS,
      nextIdle: this.scheduler.waitForIdle().then(() => {
        this.slice = null;
      }),
    };
  }

  /** Yields only between items, so a single item, such as a draft, never waits. */
  async mapItems<Item, Result>(
    items: Iterable<Item>,
    mapItem: (item: Item) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      if (results.length > 0) {
        await this.yieldIfExpired();
      }
      results.push(mapItem(item));
    }
    return results;
  }
}
