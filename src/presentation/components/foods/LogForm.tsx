import { type ReactNode, useRef, useState } from "react";
import { Keyboard, type ScrollView } from "react-native";
import { partsFor, type Placement } from "@/domain/diary/entry";
import { partsTotals } from "@/domain/diary/part";
import { draftOf, parseQuantity, portionText } from "@/domain/diary/quantity";
import { kindText, type Loggable } from "@/domain/foods/loggable";
import { abbreviationNote } from "@/domain/search/words";
import { QuantityField } from "@/presentation/components/diary/QuantityField";
import { Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { Screen } from "@/presentation/components/ui/Screen";
import { useLogAndReturn } from "@/presentation/hooks/diary/useLogAndReturn";
import { ImpactCard } from "./ImpactCard";
import { IngredientsCard } from "./IngredientsCard";
import { LogSheet } from "./LogSheet";

interface Props {
  header: ReactNode;
  item: Loggable;
  placement: Placement;
  children: ReactNode;
}

export function LogForm({ header, item, placement, children }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState(draftOf(item.serving));
  const [date, setDate] = useState(placement.date);
  const [isPlacing, setIsPlacing] = useState(false);
  const log = useLogAndReturn(() => setIsPlacing(false));
  const reading = parseQuantity(draft);
  const parts = reading.ok ? partsFor(item, reading.value) : [];

  function place(): void {
    Keyboard.dismiss();
    if (reading.ok) setIsPlacing(true);
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen header={header} scrollRef={scrollRef} footer={<Button label="Log" onPress={place} />}>
      <Card title={item.name}>
        <Caption>
          {[
            abbreviationNote(item.name),
            kindText(item),
            item.fdcId && `FoodData Central ${item.fdcId}`,
          ]
            .filter(Boolean)
            .join(" · ")}
        </Caption>
        <QuantityField draft={draft} reading={reading} units={item.units} onChange={setDraft} />
      </Card>
      {reading.ok && (
        <ImpactCard
          title={`In ${portionText(reading.value)}`}
          amounts={partsTotals(parts)}
          date={date}
        />
      )}
      {reading.ok && item.refType === "meal" && <IngredientsCard parts={parts} />}
      {children}
      {reading.ok && isPlacing && (
        <LogSheet
          date={date}
          suggestedSlot={placement.mealSlot}
          onChangeDate={setDate}
          onLog={(mealSlot) => log({ item, quantity: reading.value }, { date, mealSlot })}
          onClose={() => setIsPlacing(false)}
        />
      )}
    </Screen>
  );
}
