import { spawn } from "node:child_process";
import { once } from "node:events";

export type Environment = Record<string, string | undefined>;

/** Runs a program in view of the user; rejects when it fails. */
export async function run(
  program: string,
  args: string[],
  environment: Environment = {},
): Promise<void> {
  const child = spawn(program, args, { stdio: "inherit", env: { ...process.env, ...environment } });
  const stop = (): boolean => child.kill();
  process.once("exit", stop);
  const [status] = await once(child, "exit").finally(() => process.off("exit", stop));
  if (status !== 0) throw new Error(`Failed: ${program} ${args.join(" ")}`);
}

/** A script's entry: a failure prints its message, not a stack, and a signal still runs the exit handlers. */
export function main(script: () => Promise<void>): void {
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit(130));
  script().then(
    () => process.exit(0),
    (error: Error) => {
      console.error(`\n${error.message}`);
      process.exit(1);
    },
  );
}
