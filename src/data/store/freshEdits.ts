import { isEqual, partition, uniq } from "es-toolkit";
import type { ConfirmedRows } from "./confirmedRows";
import { type Change, keyOf, type Outbox } from "./outbox";
import { type OverruledChanges, wasOverruledBy } from "./overruledChanges";
import { periodOf, timeOf } from "./tables";

/** Works an edit out on the confirmed rows under these unsent changes. Null when it no longer applies. */
export type Replay = (unsent: Change[]) => Change[] | null;

interface FreshEdit {
  replay: Replay;
  written: Change[];
  /** The unsent changes that it wrote over. */
  replaced: Change[];
}

/**
 * Edits that have yet to meet the server, oldest first. Until then each can be taken back and
 * made again on what another phone did meanwhile. The outbox holds their result all along.
 */
export class FreshEdits {
  private edits: FreshEdit[] = [];

  constructor(
    private readonly outbox: Outbox,
    private readonly confirmed: ConfirmedRows,
    private readonly overruled: OverruledChanges,
  ) {}

  /** What each edit wrote. */
  all(): Change[][] {
    return this.edits.map(({ written }) => written);
  }

  periods(): string[] {
    return uniq(this.all().flatMap((written) => written.map(({ row }) => periodOf(row))));
  }

  hasWritten(change: Change): boolean {
    return this.all().some((written) => written.map(keyOf).includes(keyOf(change)));
  }

  add(replay: Replay): Promise<void> {
    return this.outbox.rewrite(() => {
      const edit = this.playOn(this.outbox.byKey(), replay);
      if (!edit?.written.length) return { put: [] };
      return { put: edit.written, onStored: () => this.edits.push(edit) };
    });
  }

  /** Takes up a provisional change that an earlier launch left in the outbox. */
  resume(change: Change, replay: Replay): void {
    this.edits.push({ replay, written: [change], replaced: [] });
  }

  /** Queues versions that came before whatever is unsent, so that fresh edits are redone on them. */
  putBeneath(changes: Change[]): Promise<void> {
    return this.outbox.rewrite(() => {
      const [covered, put] = partition(changes, (change) => this.outbox.has(change));
      for (const change of covered) {
        const first = this.edits.find(({ written }) => written.map(keyOf).includes(keyOf(change)));
        first?.replaced.unshift(change);
      }
      return { put };
    });
  }

  /** Makes every edit again on the confirmed rows as they are now. */
  async redo(): Promise<void> {
    const lost: Change[] = [];
    await this.outbox.rewrite(() => {
      const unsent = new Map(this.outbox.byKey());
      for (const edit of [...this.edits].reverse()) lost.push(...this.takeBack(edit, unsent));

      const redone = this.edits.flatMap(({ replay, written }) => {
        const edit = this.playOn(unsent, replay);
        if (!edit) lost.push(...written.slice(0, 1));
        for (const change of edit?.written ?? []) unsent.set(keyOf(change), change);
        return edit?.written.length ? edit : [];
      });
      const stored = this.outbox.byKey();
      return {
        put: [...unsent.values()].filter((change) => change !== stored.get(keyOf(change))),
        drop: this.outbox.all().filter((change) => !unsent.has(keyOf(change))),
        onStored: () => (this.edits = redone),
      };
    });
    await this.overruled.add(lost);
  }

  /** The oldest edit has reached the server, so making it again would apply it twice. */
  settleOldest(): void {
    this.edits.shift();
  }

  /** Leaves the rows as they are in the outbox, for the latest stamp to decide. A table with provisional rows is spared. */
  giveUp(): void {
    const lasting = this.all()
      .flat()
      .filter(({ isProvisional }) => isProvisional)
      .map(({ table }) => table);
    this.edits = this.edits.filter(({ written }) =>
      written.some(({ table }) => lasting.includes(table)),
    );
  }

  /** A change that comes out as before keeps its identity, and so is neither stored nor drawn again. */
  private playOn(unsent: ReadonlyMap<string, Change>, replay: Replay): FreshEdit | null {
    const written = replay([...unsent.values()])?.map((change) => {
      const stored = this.outbox.byKey().get(keyOf(change));
      return stored && isEqual(stored, change) ? stored : change;
    });
    if (!written) return null;
    return {
      replay,
      written,
      replaced: written.flatMap((change) => unsent.get(keyOf(change)) ?? []),
    };
  }

  /** Gives the changes beneath the edit that a later version on the server has beaten. */
  private takeBack({ written, replaced }: FreshEdit, unsent: Map<string, Change>): Change[] {
    const { outbox, confirmed } = this;
    const [standing, beaten] = partition(
      replaced.filter((change) => !outbox.wasAnswered(change)),
      ({ table, row }) => timeOf(row) > timeOf(confirmed.versionOf(table, row)),
    );
    for (const change of written) unsent.delete(keyOf(change));
    for (const change of standing) unsent.set(keyOf(change), change);
    const fresh = this.all().flat();
    return beaten.filter(
      (change) =>
        !fresh.includes(change) &&
        wasOverruledBy(confirmed.versionOf(change.table, change.row), change),
    );
  }
}
