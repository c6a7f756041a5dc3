import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import type { Sentence } from "@/domain/breakdown/sentences";
import { AppText } from "@/presentation/components/ui/AppText";
import { unitsKept } from "@/presentation/components/ui/unitsKept";

export function SentenceText({
  sentence,
  isSmall,
  children,
  ...props
}: TextProps & { sentence: Sentence; isSmall?: boolean }): ReactNode {
  return (
    <AppText type={isSmall ? "caption" : "body"} {...props}>
      {sentence.map((piece, index) =>
        typeof piece === "string" ? (
          unitsKept(piece)
        ) : (
          <AppText key={index} type={isSmall ? "label" : "strong"}>
            {unitsKept(piece.strong)}
          </AppText>
        ),
      )}
      {children}
    </AppText>
  );
}
