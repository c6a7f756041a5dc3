import { type ReactNode, useDeferredValue } from "react";
import { Card } from "@/presentation/components/ui/Card";
import type { Explained } from "./explained";
import { SourceList } from "./SourceList";

const ROWS_IN_VIEW = 8;

export function SourcesCard({ breakdown, nutrient }: Explained): ReactNode {
  // After a change of nutrient, the rows that fit on screen are painted before the rest.
  const isSettled = useDeferredValue(nutrient) === nutrient;
  return (
    <Card title={`Where the ${nutrient.noun} came from`}>
      <SourceList
        breakdown={breakdown}
        nutrient={nutrient}
        sources={breakdown.sources}
        most={isSettled ? undefined : ROWS_IN_VIEW}
      />
    </Card>
  );
}
