import { Mutex } from "es-toolkit";

type SerialQueue = <Value>(task: () => Promise<Value>) => Promise<Value>;

export function serialQueue(): SerialQueue {
  const mutex = new Mutex();
  return (task) =>
    mutex
      .acquire()
      .then(task)
      .finally(() => mutex.release());
}
