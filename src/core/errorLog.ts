import { z } from "zod";
import { now } from "./clock";
import { serialQueue } from "./serialQueue";
import type { JsonFolder } from "./storage/jsonFolder";

const ERRORS = "errors";
const MOST_RECORDS = 50;
const MOST_FRAMES = 12;
/** Written by the engine. Other messages, as a parser's or the server's, can quote the diary. */
const ENGINE_ERRORS = ["TypeError", "ReferenceError"];
const QUOTED = /(["'`]).*\1/gs;
const FRAME = /^\s*at |@.*:\d+$/;

const recordsSchema = z.array(
  z.object({
    at: z.string(),
    during: z.string(),
    name: z.string(),
    message: z.string(),
    frames: z.array(z.string()),
  }),
);

type ErrorRecord = z.infer<typeof recordsSchema>[number];

function recordOf(during: string, error: unknown): ErrorRecord {
  const { name = "Error", message = "", stack = "" } = Object(error) as Partial<Error>;
  return {
    at: now().toISOString(),
    during,
    name,
    message: ENGINE_ERRORS.includes(name) ? message.replace(QUOTED, "…") : "",
    frames: stack
      .replace(message, "")
      .split("\n")
      .filter((line) => FRAME.test(line))
      .slice(0, MOST_FRAMES),
  };
}

/** The latest bugs, kept on this phone: what was being done and where it failed, never with what. */
export class ErrorLog {
  private readonly inTurn = serialQueue();

  constructor(private readonly folder: JsonFolder) {}

  async read(): Promise<ErrorRecord[]> {
    return (await this.folder.read(ERRORS, recordsSchema)) ?? [];
  }

  /** Never rejects: with a full disk, the console is all that is left. */
  add(during: string, error: unknown): Promise<void> {
    const record = recordOf(during, error);
    console.error(JSON.stringify(record));
    return this.inTurn(async () =>
      this.folder.write({ [ERRORS]: [...(await this.read()), record].slice(-MOST_RECORDS) }),
    ).catch(() => undefined);
  }
}
