import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";

const useStyles = themedStyles((colors) => ({
  slice: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  content: { paddingVertical: 5 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
}));

/** One row of a list that is drawn as a single card. */
export function CardSlice({
  isFirst,
  isLast,
  children,
  ...props
}: ViewProps & { isFirst?: boolean; isLast?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]} {...props}>
      <View style={[styles.content, !isFirst && styles.ruled]}>{children}</View>
    </View>
  );
}
