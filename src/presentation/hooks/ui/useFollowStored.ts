import { isEqual } from "es-toolkit";
import { useLayoutEffect, useRef } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

/** Keeps a form's untouched fields equal to what is stored, as another phone's changes arrive. */
export function useFollowStored<Values extends FieldValues, Output>(
  { getValues, reset, setValue }: UseFormReturn<Values, unknown, Output>,
  stored: NoInfer<Values>,
): void {
  const followed = useRef(stored);
  useLayoutEffect(() => {
    if (isEqual(stored, followed.current)) return;
    const touched = Object.entries(getValues()).filter(
      ([name, value]) => !isEqual(value, followed.current[name]),
    );
    followed.current = stored;
    reset(stored, { keepErrors: true, keepIsSubmitted: true, keepFieldsRef: true });
    for (const [name, value] of touched)
      setValue(name as Path<Values>, value, { shouldDirty: true });
  }, [stored, getValues, reset, setValue]);
}
