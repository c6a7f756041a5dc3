import type { ReactNode } from "react";
import { View } from "react-native";
import type { Source } from "@/domain/breakdown/breakdown";
import { workingText } from "@/domain/breakdown/working";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import type { Explained } from "./explained";
import { OtherAmount } from "./OtherAmount";

export function SourceDetail(props: Explained & { source: Source }): ReactNode {
  const { nutrient, source } = props;
  return (
    <View style={useSurfaces().inset}>
      {!source.part && <AppText type="heading">The whole dish</AppText>}
      <NutrientGrid totals={source.totals} />
      <Caption>{workingText(source, nutrient)}</Caption>
      {/* Starts afresh once an amount is applied, so that a second tap cannot halve it again. */}
      <OtherAmount key={source.quantity.amount} {...props} />
    </View>
  );
}
