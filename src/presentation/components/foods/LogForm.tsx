import { type ReactNode, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { partsFor } from "@/domain/diary/entry";
import { kindText, type Loggable } from "@/domain/foods/loggable";
import { partsTotals } from "@/domain/foods/part";
import { abbreviationNote } from "@/domain/search/words";
import { draftOf, parseQuantity, portionText } from "@/domain/units/quantity";
import { QuantityField } from "@/presentation/components/diary/QuantityField";
import { Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { Screen } from "@/presentation/components/ui/Screen";
import { useShownDay } from "@/presentation/state/calendar";
import { ImpactCard } from "./ImpactCard";
import { IngredientsCard } from "./IngredientsCard";
import { LogButton } from "./LogButton";

interface Props {
  header: ReactNode;
  item: Loggable;

  children: ReactNode;
}

export function LogForm({ header, item, children }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState(draftOf(item.serving));
  const date = useShownDay();
  const reading = parseQuantity(draft);
  const parts = reading.ok ? partsFor(item, reading.value) : [];

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={
        <LogButton
          foodAmount={reading.ok ? { item, quantity: reading.value } : null}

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
