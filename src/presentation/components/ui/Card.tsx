import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { BLOCK_GAP, RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { Heading } from "./AppText";

export const useSurfaces = themedStyles((colors) => {
  const outlined = { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card };
  return {
    card: { ...outlined, borderRadius: RADIUS.card, padding: 16, gap: BLOCK_GAP },
    smallCard: { ...outlined, borderRadius: RADIUS.smallCard, padding: 12, gap: 6 },
    inset: {
      ...outlined,
      backgroundColor: colors.page,
      borderRadius: RADIUS.control,
      padding: 12,
      gap: 10,
    },
    chosen: { borderColor: colors.green, backgroundColor: colors.greenTint },
    ruled: { borderTopWidth: 1, borderTopColor: colors.line, paddingTop: 10, gap: 6 },
  };
});

export function Card({
  title,
  children,
  style,
  ...props
}: ViewProps & { title?: string }): ReactNode {
  return (
    <View style={[useSurfaces().card, style]} {...props}>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </View>
  );
}
