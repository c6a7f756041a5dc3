import { isMatch } from "es-toolkit/compat";

/** The fields that schedules change. */
export function valueOf(row) {
  if (row.deletedAt) return { state: "deleted" };
  if (row.parts?.[0].source === "label") return { state: "unreadable" };
  const { amount, name, potassiumMg, kcal } = row;
  return { state: "live", amount, name, potassiumMg, kcal };
}

function possibleWinners(key, changes) {
  // An entry's edit is dropped if it is redone on a version that is deleted or unreadable.
  const mayBeDropped = (change) =>
    change.mayBeRedone &&
    key.startsWith("log_entries") &&
    changes.some(({ author, value }) => author !== change.author && value.state !== "live");
  const certain = changes.filter((change) => !mayBeDropped(change));
  return changes.filter((change, index) =>
    certain.every((other) =>
      other.author === change.author ? changes.indexOf(other) <= index : other.from <= change.to,
    ),
  );
}

/**
 * Knows nothing of outboxes, revs or requests: of all changes to a row, one that may have been the
 * latest must show in the end. A stamp is a range, since the server pulls a future one back to the
 * moment of its arrival, and an edit that is redone is stamped after the version it meets.
 */
export class Model {
  changes = new Map();

  note(key, { author, value, stamp, mayBeRedone }) {
    const range = {
      from: Math.min(stamp, Date.now()),
      to: mayBeRedone || stamp > Date.now() ? Infinity : stamp,
    };
    this.changes.set(key, [
      ...(this.changes.get(key) ?? []),
      { author, value, mayBeRedone, ...range },
    ]);
  }

  /** The rows that were lost, or ended on a change that cannot have been the latest. */
  faultsIn(state) {
    return [...this.changes].flatMap(([key, changes]) => {
      const allowed = possibleWinners(key, changes).map(({ value }) => value);
      const isRight = allowed.some((value) => isMatch(state[key], value));
      return isRight ? [] : { key, got: state[key], allowed };
    });
  }
}
