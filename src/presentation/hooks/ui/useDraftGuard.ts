import { useState } from "react";

/** Lets a form leave without DiscardQuestion asking, once it has been saved. */
export interface DraftGuard {
  hasLeft(): boolean;
  /** Navigates once, however often it is called. */
  leave(navigate: () => void): void;
}

function draftGuard(): DraftGuard {
  let hasLeft = false;
  return {
    hasLeft: () => hasLeft,
    leave(navigate) {
      if (hasLeft) return;
      hasLeft = true;
      navigate();
    },
  };
}

export const useDraftGuard = (): DraftGuard => useState(draftGuard)[0];
