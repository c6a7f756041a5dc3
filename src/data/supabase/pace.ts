/** About 20 KB, which crosses 32 kbit/s in half of a request's time limit. */
const FIRST_ROWS = 16;
/** Far enough under that limit for the link to slow down, or the rows to grow, threefold. */
const AIM_MS = 3000;
const FASTEST_GROWTH = 8;

/** How many rows to move in one request, learnt from how the last one went. */
export class Pace {
  private rows = FIRST_ROWS;

  constructor(
    private readonly mostRows: number,
    private readonly now: () => Date,
  ) {}

  /** `request` moves at most the rows that it is given, and `countOf` says how many it did. */
  async move<Moved>(
    request: (rows: number) => Promise<Moved>,
    countOf: (moved: Moved) => number,
  ): Promise<Moved> {
    const start = this.now().getTime();
    try {
      const moved = await request(this.rows);
      this.learn(countOf(moved), Math.max(1, this.now().getTime() - start));
      return moved;
    } catch (error) {
      this.rows = Math.min(Math.ceil(this.rows / 2), FIRST_ROWS);
      throw error;
    }
  }

  private learn(count: number, tookMs: number): void {
    const fitting = Math.ceil(count * Math.min(AIM_MS / tookMs, FASTEST_GROWTH));
    // A small request that is slow may only have waited, which fewer rows would not mend.
    const fewest = tookMs <= AIM_MS ? this.rows : Math.min(this.rows, FIRST_ROWS);
    this.rows = Math.min(Math.max(fitting, fewest), this.mostRows);
  }
}
