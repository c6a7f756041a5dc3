import type { ReactNode } from "react";
import { FIGURE_WITH_UNIT } from "@/domain/breakdown/sentences";

/** No line breaks between a figure and its unit. */
export const unitsKept = (text: string): ReactNode =>
  text.replace(FIGURE_WITH_UNIT, (amount) => amount.replaceAll(" ", "\u00a0"));
