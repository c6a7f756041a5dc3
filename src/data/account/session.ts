import type { SupabaseClient } from "@supabase/supabase-js";
import { failure, type Result, success } from "@/core/result";
import { JsonFolder } from "@/core/storage/jsonFolder";
import { migrated } from "@/core/storage/migrate";
import { isDeletionUnanswered, requestDeletion } from "@/data/auth/deletion";
import {
  type Identity,
  identitySchema,
  requestSignIn,
  savePassword,
  type SignInRequest,
} from "@/data/auth/signIn";
import { connect, type ConnectionOptions, SESSION_KEY } from "@/data/supabase/connection";
import type { Credentials } from "@/domain/account/credentials";
import { type Account, type Host, openAccount } from "./account";
import { LeftCopies } from "./leftCopies";
import { ACCOUNT_MIGRATIONS } from "./migrations";

const IDENTITY = "identity";

/** Who is signed in on this phone, and every way in and out. */
export class Session {
  account: Account | null = null;
  /** Set unless the user simply signed out. "gone" is a deletion that was not asked for on this phone. */
  endedBy: "signedOut" | "deleted" | "likelyDeleted" | "gone" | null = null;
  /** How many unsent changes were wiped with a deleted account. */
  discardedCount = 0;
  /** The user came in by a code, and has yet to choose a password or put that off. */
  isChoosingPassword = false;
  readonly client: SupabaseClient;
  private readonly host: Host;
  private readonly device: JsonFolder;
  private readonly leftCopies: LeftCopies;
  private leaving: Promise<unknown> = Promise.resolve();
  private unconfirmedSignUp: Credentials | null = null;

  constructor(
    private readonly connection: ConnectionOptions,
    host: Host,
  ) {
    this.client = connect(connection);
    this.host = { ...host, storage: migrated(host.storage, ACCOUNT_MIGRATIONS, host.onError) };
    this.device = new JsonFolder(this.host.storage, "device");
    this.leftCopies = new LeftCopies(this.host.storage, this.client);
  }

  /** Starts from the stored user: asking the SDK would block while offline with an expired token. */
  async resume(): Promise<void> {
    const identity = await this.device.read(IDENTITY, identitySchema);
    if (identity) await this.enter(identity);
    this.leaving = Promise.allSettled([this.leftCopies.removeSpare(identity?.id)]);
  }

  async signIn(request: SignInRequest): Promise<Result<"signedIn" | "codeSent">> {
    // A sign-out still under way would erase the new session.
    await this.leaving;
    const result = await requestSignIn(this.client, request);
    if (!result.ok) return result;
    if (!result.value) {
      if (request.method === "signUp") this.unconfirmedSignUp = request;
      return success("codeSent");
    }
    const isRecovering = request.method === "verify" && request.kind === "recovery";
    this.isChoosingPassword = isRecovering || !(await this.finishSignUp(request)).ok;
    this.unconfirmedSignUp = null;
    await this.device.write({ [IDENTITY]: result.value });
    await this.enter(result.value);
    return success("signedIn");
  }

  changePassword(password: string): Promise<Result> {
    return savePassword(this.client, password);
  }

  stopChoosingPassword(): void {
    this.isChoosingPassword = false;
    this.host.onChange();
  }

  /** On this phone only. Unsent changes stay for this user's return. */
  signOut(): Promise<void> {
    return this.leave(null);
  }

  /** The phone is wiped only once the server has deleted the account. */
  async deleteAccount(): Promise<Result> {
    if (!this.account) throw new Error("Nobody is signed in.");
    const result = await requestDeletion(this.client, this.account.store, this.host.now()).catch(
      (error) => {
        this.host.onError("deleting the account", error);
        return failure("Something went wrong in the app. Please try again.");
      },
    );
    if (result.ok) await this.leave("deleted");
    return result;
  }

  /** Auth keeps the password of an address's first sign-up, so the one typed last is saved once the code proves the address. */
  private async finishSignUp({ method, email }: SignInRequest): Promise<Result> {
    const signUp = this.unconfirmedSignUp;
    return method === "verify" && signUp?.email === email
      ? this.changePassword(signUp.password)
      : success(undefined);
  }

  private async enter(identity: Identity): Promise<void> {
    this.account = await openAccount(identity, this.client, this.host, (how) => this.end(how));
    this.endedBy = null;
    this.host.onChange();
  }

  private async end(how: "signedOut" | "deleted"): Promise<void> {
    const { account } = this;
    const wasAskedHere = account !== null && (await isDeletionUnanswered(account.store));
    if (how === "deleted") await this.leave(wasAskedHere ? "deleted" : "gone");
    else await this.leave(wasAskedHere ? "likelyDeleted" : "signedOut");
  }

  private async leave(endedBy: Session["endedBy"]): Promise<void> {
    const { account } = this;
    if (!account) return;
    account.sync.stop();
    account.premium.close();
    account.store.folder.seal();
    const isDeleted = endedBy === "deleted" || endedBy === "gone";
    this.account = null;
    this.endedBy = endedBy;
    this.discardedCount = isDeleted ? account.store.outbox.madeByUser().length : 0;
    this.host.onChange();

    const [{ id }, { leftCopies }] = [account.identity, this];
    const tokensDropped = Promise.allSettled([this.dropTokens()]);
    const clearing = leftCopies.add(id).then(async () => {
      await this.device.remove([IDENTITY]);
      await (isDeleted
        ? leftCopies.remove(id)
        : tokensDropped.then(() => leftCopies.removeIfSpare(id)));
    });
    this.leaving = Promise.allSettled([this.leaving, clearing, tokensDropped]);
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
