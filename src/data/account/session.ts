import type { SupabaseClient } from "@supabase/supabase-js";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { JsonFolder } from "@/core/storage/jsonFolder";
import { migrated } from "@/core/storage/migrate";
import {
  type Identity,
  identitySchema,
  requestSignIn,
  type SignInRequest,
} from "@/data/auth/signIn";
import { callFunction } from "@/data/supabase/callFunction";
import { connect, type ConnectionOptions, SESSION_KEY } from "@/data/supabase/connection";
import { type PurchaseStatus, purchaseStatusSchema, type Receipt } from "@shared/purchaseShapes";
import { type Account, type Host, openAccount } from "./account";
import { ACCOUNT_MIGRATIONS } from "./migrations";

const IDENTITY = "identity";

/** Who is signed in on this phone, and every way in and out. */
export class Session {
  account: Account | null = null;
  /** Set when the user did not choose to leave. */
  endedBy: "signedOut" | "deleted" | null = null;
  readonly client: SupabaseClient;
  private readonly host: Host;
  private readonly device: JsonFolder;
  private leaving: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly connection: ConnectionOptions,
    host: Host,
  ) {
    this.client = connect(connection);
    this.host = { ...host, storage: migrated(host.storage, ACCOUNT_MIGRATIONS, host.onError) };
    this.device = new JsonFolder(this.host.storage, "device");
  }

  /** Starts from the stored user: asking the SDK would block while offline with an expired token. */
  async resume(): Promise<void> {
    const identity = await this.device.read(IDENTITY, identitySchema);
    if (identity) await this.enter(identity);
  }

  async signIn(request: SignInRequest): Promise<Result<"signedIn" | "codeSent">> {
    // A sign-out still under way would erase the new session.
    await this.leaving;
    const result = await requestSignIn(this.client, request);
    if (!result.ok) return result;
    if (!result.value) return success("codeSent");
    await this.device.write({ [IDENTITY]: result.value });
    await this.enter(result.value);
    return success("signedIn");
  }

  /** On this phone only. Unsent changes stay for this user's return. */
  signOut(): Promise<void> {
    return this.leave(null);
  }

  /** The phone is wiped only once the server has deleted the account. */
  async deleteAccount(): Promise<Result<unknown>> {
    const result = await callFunction(
      this.client,
      "delete-account",
      {},
      z.object({ deleted: z.literal(true) }),
    ).catch((error) => this.reportBug("deleting the account", error));
    if (result.ok) await this.leave("deleted");
    return result;
  }

  async verifyPurchase(receipt: Receipt): Promise<Result<{ status: PurchaseStatus }>> {
    const result = await callFunction(
      this.client,
      "verify-purchase",
      receipt,
      z.object({ status: purchaseStatusSchema }),
    ).catch((error) => this.reportBug("verifying a purchase", error));
    if (result.ok) await this.account?.sync.run();
    return result;
  }

  private reportBug(during: string, error: unknown): Result<never> {
    this.host.onError(during, error);
    return failure("Something went wrong in the app. Please try again.");
  }

  private async enter(identity: Identity): Promise<void> {
    this.account = await openAccount(identity, this.client, this.host, (how) => this.leave(how));
    this.endedBy = null;
    this.host.onChange();
  }

  private async leave(endedBy: Session["endedBy"]): Promise<void> {
    const { account } = this;
    if (!account) return;
    account.sync.stop();
    this.account = null;
    this.endedBy = endedBy;
    this.host.onChange();
    const clearing = Promise.all([
      this.device.remove([IDENTITY]),
      account.store.close(endedBy === "deleted" ? "everything" : "copy"),
    ]);
    this.leaving = Promise.allSettled([clearing, this.dropTokens()]);
    await clearing;
  }

  private async dropTokens(): Promise<void> {
    const { error } = await this.client.auth.signOut({ scope: "local" });
    if (!error) return;
    // Offline, the SDK keeps the session it could not revoke.
    await this.connection.sessionStorage.removeItem(SESSION_KEY);
    await this.client.auth.signOut({ scope: "local" });
  }
}
