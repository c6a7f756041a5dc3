import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import type { Sentence } from "@/domain/breakdown/sentences";
import { AppText } from "@/presentation/components/ui/AppText";

export function SentenceText({
  sentence,
  ...props
}: TextProps & { sentence: Sentence }): ReactNode {
  return (
    <AppText {...props}>
      {sentence.map((piece, index) =>
        typeof piece === "string" ? (
          piece
        ) : (
          <AppText key={index} type="strong">
            {piece.strong}
          </AppText>
        ),
      )}
    </AppText>
  );
}
