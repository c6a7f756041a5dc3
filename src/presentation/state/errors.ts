import { ErrorLog } from "@/core/errorLog";
import { failure, type Result, success } from "@/core/result";
import { deviceStorage } from "@/core/storage/deviceStorage";
import { JsonFolder, StorageWriteError } from "@/core/storage/jsonFolder";
import { showMessage } from "./message";

const DISK_FULL =
  "Not saved: this phone could not store the change. Free some space and try again.";
const BUG = "That did not work because of a fault in the app. What you saved earlier is safe.";

const errorLog = new ErrorLog(new JsonFolder(deviceStorage, "device"));

export const logError = (during: string, error: unknown): void => void errorLog.add(during, error);

/** What to tell the user. Anything but a refusal by the disk is our bug, and is logged. */
export function explainError(during: string, error: unknown): string {
  if (error instanceof StorageWriteError) return DISK_FULL;
  logError(during, error);
  return BUG;
}

export const showError = (during: string, error: unknown): void =>
  showMessage({ text: explainError(during, error), isError: true });

/** Every write to the phone goes through here, so that none fails unseen. */
export async function trySaving<Value>(write: () => Promise<Value>): Promise<Result<Value>> {
  try {
    return success(await write());
  } catch (error) {
    const text = explainError("saving", error);
    showMessage({ text, isError: true });
    return failure(text);
  }
}
