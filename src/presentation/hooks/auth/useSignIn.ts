import { useState } from "react";
import { failure } from "@/core/result";
import type { SignInRequest } from "@/data/auth/signIn";
import { explainError } from "@/presentation/state/errors";
import { session } from "@/presentation/state/session";

interface SignIn {
  error: string | null;
  /** The method under way. */
  busyWith: SignInRequest["method"] | null;
  send(request: SignInRequest): Promise<void>;
}

export function useSignIn(onCodeSent: (email: string) => void): SignIn {
  const [error, setError] = useState<string | null>(null);
  const [busyWith, setBusyWith] = useState<SignIn["busyWith"]>(null);

  async function send(request: SignInRequest): Promise<void> {
    setError(null);
    setBusyWith(request.method);
    const result = await session()
      .signIn(request)
      .catch((cause) => failure(explainError("signing in", cause)));
    setBusyWith(null);
    if (!result.ok) setError(result.message);
    else if (result.value === "codeSent") onCodeSent(request.email);
  }

  return { error, busyWith, send };
}
