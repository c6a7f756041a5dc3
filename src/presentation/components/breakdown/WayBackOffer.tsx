import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import type { Change } from "@/domain/breakdown/changes";
import { notAloneText, wayBackSentence } from "@/domain/breakdown/changeText";
import { isTried } from "@/domain/breakdown/otherFood";
import { plainText } from "@/domain/breakdown/sentences";
import { nearestWayBack } from "@/domain/breakdown/wayBack";
import { AppText } from "@/presentation/components/ui/AppText";
import { Tap } from "@/presentation/components/ui/Tap";
import { RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { type Explained, useWorkbench } from "./explained";
import { SentenceText } from "./SentenceText";

interface Props extends Explained {
  onPreview(changes: Change[]): void;
  onSeeDay(): void;
}

/** Beyond this many letters the sentence is set smaller, so that the largest sources stay on the first screen. */
const SHORT_SENTENCE = 85;

const useStyles = themedStyles((colors) => ({
  bleed: { marginHorizontal: -8, marginBottom: -4 },
  offer: {
    justifyContent: "center",
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  enough: { backgroundColor: colors.greenTint },
  action: { textDecorationLine: "underline" },
}));

/** What would have kept the day within its goal. The sentence itself is the button, which saves a row. */
export function WayBackOffer({ breakdown, nutrient, onPreview, onSeeDay }: Props): ReactNode {
  const styles = useStyles();
  const { inquiry, trial } = useWorkbench();
  const wayBack = useMemo(() => nearestWayBack(inquiry), [inquiry]);
  if (!wayBack) return null;

  const { changes, isEnough } = wayBack;
  const pointsToDay = !isEnough && breakdown.entries.length < breakdown.dayEntries.length;
  if (!pointsToDay && changes.length === 0) return null;
  const isShown =
    trial.changes.length === changes.length &&
    changes.every((change) => isTried(trial.changes, change));
  const { sentence, action, onPress } = pointsToDay
    ? {
        sentence: [notAloneText(breakdown, nutrient.key)],
        action: "See the whole day",
        onPress: onSeeDay,
      }
    : {
        sentence: wayBackSentence(wayBack, breakdown, nutrient),
        action: isShown ? "Close preview" : "Preview",
        onPress: () => onPreview(isShown ? [] : changes),
      };
  return (
    <View style={styles.bleed}>
      <Tap testID="way-back" style={[styles.offer, isEnough && styles.enough]} onPress={onPress}>
        <SentenceText
          sentence={sentence}
          isSmall={changes.length > 1 || (plainText(sentence) + action).length > SHORT_SENTENCE}
        >
          {" "}
          <AppText type="label" color="green" style={styles.action}>
            {action}
          </AppText>
        </SentenceText>
      </Tap>
    </View>
  );
}
