import { type ReactNode, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { partsFor } from "@/domain/diary/entry";
import type { Loggable } from "@/domain/foods/loggable";
import { hasIngredients, partsTotals } from "@/domain/foods/part";
import { madeWithoutSalt, recipeSaltOf } from "@/domain/foods/recipeSalt";
import { shownName } from "@/domain/names/shownName";
import { portionText, type Quantity } from "@/domain/units/quantity";
import { draftOf, parseQuantity, type QuantityDraft } from "@/domain/units/quantityDraft";
import { QuantityField } from "@/presentation/components/diary/QuantityField";
import { Card } from "@/presentation/components/ui/Card";
import { Notice } from "@/presentation/components/ui/Notice";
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
  /** What the form opens on. */
  quantity: Quantity;
  withoutSalt?: boolean;
  amountNote?: string;
  children: ReactNode;
}

export function LogForm({
  header,
  item: listed,
  quantity,
  withoutSalt = false,
  amountNote,
  children,
}: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [touched, setTouched] = useState<QuantityDraft>();
  // Asking for "unsalted rice" holds for this helping. Only the switch is remembered.
  const [isAskedUnsalted, setIsAskedUnsalted] = useState(withoutSalt);
  const date = useShownDay();
  const item = isAskedUnsalted ? madeWithoutSalt(listed) : listed;
  const draft = touched ?? draftOf(quantity);
  const reading = parseQuantity(draft);

  async function chooseSalt(isWithoutSalt: boolean): Promise<void> {
    setIsAskedUnsalted(false);
    await rememberSaltChoices({ [item.id]: isWithoutSalt });
  }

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
        {amountNote && !touched ? (
          <Notice testID="amount-note" text={`${amountNote} Choose an amount.`} />
        ) : null}
        <QuantityField draft={draft} reading={reading} units={item.units} onChange={setTouched} />
        <SaltSwitch
          salt={recipeSaltOf(item, reading.ok ? reading.value : item.serving)}
          showsAmount={reading.ok}
          onChange={chooseSalt}
        />
      </Card>
      {reading.ok && (
        <ImpactCard
          title={`In ${portionText(reading.value, item)}`}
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
