import type { ReactNode } from "react";
import { Notice } from "@/presentation/components/ui/Notice";

export const SearchNote = ({ note }: { note: string | null }): ReactNode =>
  note ? <Notice testID="search-note" text={note} /> : null;
