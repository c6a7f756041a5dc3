import { type ReactNode, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { partsFor, type Placement } from "@/domain/diary/entry";
import { kindText, type Loggable } from "@/domain/foods/loggable";
import { partsTotals } from "@/domain/foods/part";
import { abbreviationNote } from "@/domain/search/words";
import { draftOf, parseQuantity, portionText } from "@/domain/units/quantity";
import { QuantityField } from "@/presentation/components/diary/QuantityField";
import { Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { Screen } from "@/presentation/components/ui/Screen";
import { ImpactCard } from "./ImpactCard";
import { IngredientsCard } from "./IngredientsCard";
import { LogButton } from "./LogButton";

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
  const reading = parseQuantity(draft);
  const parts = reading.ok ? partsFor(item, reading.value) : [];

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={
        <LogButton
          foodAmount={reading.ok ? { item, quantity: reading.value } : null}
          date={date}
          mealSlot={placement.mealSlot}
          onChangeDate={setDate}
          onUnreadable={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
        />
      }
    >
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
    </Screen>
  );
}
