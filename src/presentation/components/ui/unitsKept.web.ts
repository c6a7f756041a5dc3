import { createElement, type ReactNode } from "react";
import { FIGURE_WITH_UNIT } from "@/domain/breakdown/sentences";

const style = { whiteSpace: "nowrap" };

/** A browser can do it by style, so text that is copied keeps its plain spaces. */
export const unitsKept = (text: string): ReactNode =>
  text
    .split(FIGURE_WITH_UNIT)
    .map((piece, key) => (key % 2 ? createElement("span", { key, style }, piece) : piece));
