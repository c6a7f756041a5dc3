import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import {
  blankFoodDraft,
  type CustomFoodDraft,
  type FoodChange,
  foodDraftOf,
  withChange,
} from "@/domain/foods/customFoodDraft";
import { customFoodSchema } from "@/domain/foods/customFoodForm";
import type { Food } from "@/domain/foods/food";
import { type Doubt, doubtIn } from "@/domain/foods/labelChecks";
import type { NutrientDraft } from "@/domain/nutrients/nutrientDraft";
import { useFollowStored } from "@/presentation/hooks/ui/useFollowStored";
import { useOwnFoods } from "./useOwnFoods";
import type { OwnItemEditor } from "./useOwnItemEditor";

interface CustomFoodForm {
  form: UseFormReturn<CustomFoodDraft, unknown, Food>;
  draft: CustomFoodDraft;
  change(change: FoodChange): void;
  save(): Promise<void>;
  /** What the user must answer before the food is saved. */
  doubt?: Doubt;
  /** Null goes back to the form. */
  answer(meant: NutrientDraft | null): Promise<void>;
}

const EDITED = { shouldDirty: true };
const LINKED_FIELDS = ["serving", "labelAmount", "isDrink", "isDrinkSaid", "waterMl"] as const;

export function useCustomFoodForm(
  editor: OwnItemEditor,
  saved: Food | undefined,
  newName?: string,
): CustomFoodForm {
  // A serving changed on another phone must not change what a typed value is for.
  const [labelG] = useState(saved?.servingG);
  const stored = saved ? foodDraftOf(saved, labelG) : blankFoodDraft(newName);
  const form = useForm<CustomFoodDraft, unknown, Food>({
    resolver: zodResolver(customFoodSchema(editor.id, useOwnFoods())),
    defaultValues: stored,
  });
  useFollowStored(form, stored);
  const { control, getValues, setValue, handleSubmit, trigger } = form;
  const { isSubmitted } = form.formState;
  const draft = useWatch({ control, compute: (values: CustomFoodDraft) => ({ ...values }) });
  const [doubt, setDoubt] = useState<Doubt>();

  const save = handleSubmit(async (food) => {
    const found = doubtIn(getValues());
    setDoubt(found);
    if (!found) await editor.save(food);
  });

  return {
    form,
    draft,
    save,
    doubt,
    change(change) {
      const after = withChange(getValues(), change, saved);
      for (const name of LINKED_FIELDS) setValue(name, after[name], EDITED);
      // A nutrient's error can be mended by the amount that it is for.
      if (isSubmitted) void trigger();
    },
    async answer(meant) {
      setDoubt(undefined);
      if (!doubt || !meant) return;
      setValue(doubt.key, meant, EDITED);
      await save();
    },
  };
}
