import { randomUUID } from "node:crypto";
import type { Account } from "@/data/account/account";
import { Session } from "@/data/account/session";
import type { Crossing } from "@/data/alerts/alertTracker";
import type { Catalog } from "@/data/catalog/catalog";
import type { DiaryChange } from "@/data/diary/diaryRepository";
import type { DeviceStore } from "@/data/store/deviceStore";
import type { LocalRow } from "@/data/store/tables";
import { SESSION_KEY } from "@/data/supabase/connection";
import type { CatalogHead } from "@/data/sync/accountServer";
import type { Credentials } from "@/domain/account/credentials";
import { type LogEntry, withQuantity } from "@/domain/diary/entry";
import { GRAM } from "@/domain/units/quantity";
import { testEmulator } from "../scripts/lib/testEmulator";
import { REALTIME } from "./backend";
import { SOME_DAY } from "./builders";
import { storageOver } from "./memoryDisk";
import { PhoneStore } from "./phoneStore";

/** Decides what becomes of a request; `send` passes it on to the emulator. */
type Network = (
  send: () => Promise<Response>,
  url: string,
  init?: RequestInit,
) => Promise<Response>;

export const ONLINE: Network = (send) => send();
export const OFFLINE: Network = () => Promise.reject(new TypeError("Network request failed"));

/** The app's real data layer, on a disk, a clock and a network that a test controls. */
export class Phone {
  network = ONLINE;
  time = new Date(`${SOME_DAY}T12:00`).getTime();
  isDiskFull = false;
  /** The app is killed when it tries one storage write more than this. */
  writesUntilKill = Infinity;
  readonly errors: { during: string; error: unknown }[] = [];
  readonly crossings: Crossing[] = [];
  readonly billing = new PhoneStore();
  catalogHead: CatalogHead | undefined;
  /** Sync keeps it up to date, once a test has given the phone one. */
  catalog: Catalog | undefined;
  session: Session;
  private launches = 0;

  constructor(readonly disk = new Map<string, string>()) {
    this.session = this.newSession();
  }

  static async of(user: Credentials): Promise<Phone> {
    const phone = new Phone();
    await phone.signIn(user);
    await phone.sync();
    return phone;
  }

  get account(): Account {
    if (!this.session.account) throw new Error("Nobody is signed in.");
    return this.session.account;
  }

  get store(): DeviceStore {
    return this.account.store;
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    const result = await this.session.signIn({ method: "password", email, password });
    if (!result.ok) throw new Error(result.message);
  }

  /** Forgets everything but the disk. */
  async relaunch(): Promise<void> {
    this.writesUntilKill = Infinity;
    this.session = this.newSession();
    await this.session.resume();
  }

  sync(): Promise<void> {
    return this.account.sync.run();
  }

  /** Does something, and lets the sync that follows it find no connection. */
  async whileOffline(action: () => Promise<unknown>): Promise<void> {
    const { network } = this;
    this.network = OFFLINE;
    await action();
    await this.sync();
    this.network = network;
  }

  /** Saves an entry's editor: a number is its new grams, and null deletes it. */
  revise({ id, date }: LogEntry, change: number | Partial<LogEntry> | null): Promise<DiaryChange> {
    const revised = (newest: LogEntry): LogEntry | null =>
      typeof change === "number"
        ? withQuantity(newest, { amount: change, unit: GRAM })
        : change && { ...newest, ...change };
    return this.account.diary.revise([{ id, date, change: revised }]);
  }

  async log(entry: LogEntry): Promise<void> {
    await this.store.save("log_entries", entry);
    await this.account.alerts.review(entry.date);
  }

  async entries(day = SOME_DAY): Promise<readonly LocalRow<"log_entries">[]> {
    await this.store.confirmed.load("log_entries", [day]);
    return this.store.rows("log_entries", day);
  }

  expireToken(changes: object = {}): void {
    const stored = JSON.parse(this.disk.get(SESSION_KEY) ?? "");
    this.disk.set(SESSION_KEY, JSON.stringify({ ...stored, expires_at: 1, ...changes }));
  }

  private newSession(): Session {
    const launch = ++this.launches;
    const requireAlive = (): void => {
      if (launch !== this.launches || this.writesUntilKill < 0)
        throw new Error("The app was killed.");
    };
    const storage = storageOver(this.disk, () => {
      if (launch === this.launches) this.writesUntilKill -= 1;
      requireAlive();
      if (this.isDiskFull) throw new Error("The disk is full.");
    });
    return new Session(
      {
        ...testEmulator(),
        realtime: REALTIME,
        sessionStorage: {
          getItem: (key) => this.disk.get(key) ?? null,
          setItem: (key, value) => storage.write([[key, value]]),
          removeItem: (key) => storage.remove([key]),
        },
        fetch: async (input, init) => {
          requireAlive();
          return this.network(() => fetch(input, init), String(input), init);
        },
      },
      {
        storage,
        now: () => new Date(this.time),
        newId: randomUUID,
        billingFor: () => this.billing,
        onChange: () => undefined,
        onEdited: () => undefined,
        onError: (during, error) => this.errors.push({ during, error }),
        onCrossed: (crossing) => this.crossings.push(crossing),
        onCatalogHead: async (head) => {
          this.catalogHead = head;
          await this.catalog?.update(this.session.client, head);
        },
      },
    );
  }
}
