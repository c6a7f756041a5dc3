import { useCallback, useState } from "react";

/** Hands an asynchronous error to the nearest error boundary. */
export function useFailScreen(): (error: unknown) => void {
  const [, update] = useState<never>();
  return useCallback(
    (error) =>
      update(() => {
        throw error;
      }),
    [],
  );
}
