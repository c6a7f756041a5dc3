import type { SupabaseClient } from "@supabase/supabase-js";
import { RUN_STATUS, SILENCE_SECONDS } from "../_shared/refreshShapes.ts";
import { Refusal } from "../_shared/refusal.ts";

const HEARTBEAT_MS = (SILENCE_SECONDS * 1000) / 4;

type Totals = Record<"version" | "foods" | "meals" | "changed", number>;

const hasEnded = (): Refusal =>
  new Refusal(RUN_STATUS.ended, "The refresh that was running has ended. No other was started.");

/** One runner's hold on the run. Once another has taken over, nothing here has any effect. */
export class CatalogRun {
  constructor(
    private readonly database: SupabaseClient,
    private readonly runner: string,
  ) {}

  /** Gives the step that is due. */
  async claim(mayStart: boolean): Promise<unknown> {
    const run = await this.call<{ runner: string; step: unknown }>("claim_catalog_run", {
      may_start: mayStart,
      silence_seconds: SILENCE_SECONDS,
    });
    if (!run) throw hasEnded();
    if (run.runner !== this.runner)
      throw new Refusal(RUN_STATUS.taken, "Another refresh is already running.");
    return run.step;
  }

  /** USDA can take longer to answer than a runner may be silent. */
  async holdDuring<Value>(work: Promise<Value>): Promise<Value> {
    const heart = setInterval(
      () => this.call("hold_catalog_run").catch(console.error),
      HEARTBEAT_MS,
    );
    return await work.finally(() => clearInterval(heart));
  }

  saveStep(step: unknown): Promise<void> {
    return this.update({ step });
  }

  /** Lets the next command resume at once. */
  release(): Promise<void> {
    return this.update({ runner: null });
  }

  async discard(): Promise<void> {
    await this.call("end_catalog_run");
  }

  async finish(): Promise<Totals> {
    const totals = await this.call<Totals>("finish_catalog_run");
    if (!totals) throw hasEnded();
    return totals;
  }

  private async call<Reply>(name: string, fields: object = {}): Promise<Reply | null> {
    return (await this.database.rpc(name, { caller: this.runner, ...fields }).throwOnError()).data;
  }

  private async update(fields: object): Promise<void> {
    const run = this.database.from("catalog_progress");
    await run.update(fields).eq("runner", this.runner).throwOnError();
  }
}
