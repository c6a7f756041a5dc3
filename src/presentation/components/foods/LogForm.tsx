import { type ReactNode, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { partsFor } from "@/domain/diary/entry";
import type { Loggable } from "@/domain/foods/loggable";
import { hasIngredients, partsTotals } from "@/domain/foods/part";
import { recipeSaltOf } from "@/domain/foods/recipeSalt";
import { shownName } from "@/domain/names/shownName";
import { draftOf, parseQuantity, portionText } from "@/domain/units/quantity";
import { QuantityField } from "@/presentation/components/diary/QuantityField";
import { Card } from "@/presentation/components/ui/Card";
import { Screen } from "@/presentation/components/ui/Screen";
import { useShownDay } from "@/presentation/state/calendar";
import { rememberSaltChoices } from "@/presentation/state/foodActions";
import { ImpactCard } from "./ImpactCard";
import { IngredientsCard } from "./IngredientsCard";
import { LogButton } from "./LogButton";
import { SaltSwitch } from "./SaltSwitch";
import { SourceNote } from "./SourceNote";
import { StarFruitCaution } from "./StarFruitCaution";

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
      <Card title={shownName(item)}>
        <SourceNote item={item} />
        <StarFruitCaution foods={[item]} />
        <QuantityField draft={draft} reading={reading} units={item.units} onChange={setDraft} />
        <SaltSwitch
          salt={recipeSaltOf(item, reading.ok ? reading.value : item.serving)}
          showsAmount={reading.ok}
          onChange={(isWithoutSalt) => rememberSaltChoices({ [item.id]: isWithoutSalt })}
        />
      </Card>
      {reading.ok && (
        <ImpactCard
          title={`In ${portionText(reading.value)}`}
          amounts={partsTotals(partsFor(item, reading.value))}
          date={date}
        />
      )}
      {reading.ok && hasIngredients(item) && (
        <IngredientsCard item={item} quantity={reading.value} />
      )}
      {children}
    </Screen>
  );
}
