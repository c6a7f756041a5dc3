export type Result<Value = void> = { ok: true; value: Value } | { ok: false; message: string };

export const success = <Value>(value: Value): Result<Value> => ({ ok: true, value });

export const failure = (message: string): Result<never> => ({ ok: false, message });
