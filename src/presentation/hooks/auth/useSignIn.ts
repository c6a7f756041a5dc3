import { useState } from "react";
import { failure } from "@/core/result";
import type { SignInRequest } from "@/data/auth/signIn";
import { explainError } from "@/presentation/state/errors";
import { session } from "@/presentation/state/session";

type Method = SignInRequest["method"];

interface SignIn {
  error: string | null;
  clearError(): void;
  isBusy: boolean;
  /** For a method's button: it spins while that method runs, and waits while another does. */
  stateOf(method: Method): { isBusy: boolean; disabled: boolean };
  /** True when a code was mailed. */
  send(request: SignInRequest): Promise<boolean>;
}

export function useSignIn(): SignIn {
  const [error, setError] = useState<string | null>(null);
  const [busyWith, setBusyWith] = useState<Method | null>(null);
  const isBusy = busyWith !== null;

  async function send(request: SignInRequest): Promise<boolean> {
    if (isBusy) return false;
    setError(null);
    setBusyWith(request.method);
    const result = await session()
      .signIn(request)
      .catch((cause) => failure(explainError("signing in", cause)));
    setBusyWith(null);
    if (!result.ok) setError(result.message);
    return result.ok && result.value === "codeSent";
  }

  return {
    error,
    clearError: () => setError(null),
    isBusy,
    stateOf: (method) => ({ isBusy: busyWith === method, disabled: isBusy }),
    send,
  };
}
