import { createContext, type ReactNode, use } from "react";
import type { View } from "react-native";
import type { Breakdown } from "@/domain/breakdown/breakdown";
import type { Inquiry } from "@/domain/breakdown/otherFood";
import type { Source } from "@/domain/breakdown/sources";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import type { Trial } from "@/presentation/hooks/breakdown/useTrial";

/** What every card of the breakdown is about. */
export interface Explained {
  breakdown: Breakdown;
  nutrient: Nutrient;
}

/** What only an open line needs, so that trying a change redraws no other. */
interface Workbench {
  inquiry: Inquiry;
  trial: Trial;
  /** Goes under the controls of the innermost open line. */
  preview: ReactNode;
  pickFoodFor(source: Source): void;
  track(depth: number, view: View | null): void;
}

export const WorkbenchContext = createContext<Workbench | null>(null);

export function useWorkbench(): Workbench {
  const workbench = use(WorkbenchContext);
  if (!workbench) throw new Error("An open line is outside the breakdown.");
  return workbench;
}
