import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import type { FoodChoice } from "@/domain/diary/foodChoices";
import { newComponent } from "@/domain/foods/componentDraft";
import type { Food, Meal } from "@/domain/foods/food";
import {
  componentsAsDrink,
  type MealDraft,
  mealFormSchema,
  saltChoicesIn,
} from "@/domain/foods/mealForm";
import { draftOf } from "@/domain/units/quantityDraft";
import { Card } from "@/presentation/components/ui/Card";
import { FormField } from "@/presentation/components/ui/Field";
import { SwitchRow } from "@/presentation/components/ui/SwitchRow";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { useOwnMeals } from "@/presentation/hooks/foods/useOwnFoods";
import { useOwnItemEditor } from "@/presentation/hooks/foods/useOwnItemEditor";
import { useFollowStored } from "@/presentation/hooks/ui/useFollowStored";
import { rememberSaltChoices } from "@/presentation/state/foodActions";
import { ComponentCard } from "./ComponentCard";
import { ComponentSearch } from "./ComponentSearch";
import { EditorScreen } from "./EditorScreen";
import { RunningTotals } from "./RunningTotals";

export function MealForm({
  origin,
  initial,
  thenLog,
}: {
  origin?: Meal;
  initial: MealDraft;
  thenLog?: boolean;
}): ReactNode {
  const saved = origin?.isPreset ? undefined : origin;
  const lookup = useFoodLookup();
  const editor = useOwnItemEditor(saved, thenLog);
  const form = useForm<MealDraft, unknown, Meal>({
    resolver: zodResolver(mealFormSchema(editor.id, origin, useOwnMeals())),
    defaultValues: initial,
  });
  useFollowStored(form, initial);
  const { control, setValue, handleSubmit, formState } = form;
  const [servings, isDrink] = useWatch({ control, name: ["servings", "isDrink"] });
  const {
    field: { value: components, onChange: setComponents },
    fieldState: { error },
  } = useController({ control, name: "components", rules: { deps: "servings" } });

  function setIsDrink(isOn: boolean): void {
    setValue("isDrink", isOn, { shouldDirty: true });
    setComponents(componentsAsDrink(components, isOn, initial));
  }

  function add(food: Food, { quantity, withoutSalt }: FoodChoice): void {
    const component = newComponent(food, isDrink, lookup);
    setComponents([...components, { ...component, quantity: draftOf(quantity), withoutSalt }]);
  }

  async function save(meal: Meal): Promise<void> {
    if (await editor.save(meal)) await rememberSaltChoices(saltChoicesIn(meal, initial, lookup));
  }

  return (
    <EditorScreen
      noun="meal"
      editor={editor}
      saved={saved}
      hasChanges={formState.isDirty}
      onSave={handleSubmit(save)}
      problem={error && (error.message ?? "Correct the quantity marked above.")}
    >
      <Card>
        <FormField control={control} name="name" label="Name" />
        <FormField isNumber control={control} name="servings" label="Servings it makes" />
        <SwitchRow label="This is a soup or drink" isOn={isDrink} onChange={setIsDrink} />
      </Card>
      {components.map((component, index) => (
        <ComponentCard
          key={index}
          component={component}
          isDrinkMeal={isDrink}
          onChange={(changed) =>
            setComponents(
              components.flatMap((each) => (each === component ? (changed ?? []) : each)),
            )
          }
        />
      ))}
      <ComponentSearch onPick={add} />
      {components.length > 0 && <RunningTotals draft={{ servings, components }} origin={origin} />}
    </EditorScreen>
  );
}
