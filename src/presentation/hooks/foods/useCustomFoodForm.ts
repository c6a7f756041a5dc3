import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import {
  type CustomFoodDraft,
  customFoodSchema,
  prefilledFluid,
} from "@/domain/foods/customFoodForm";
import type { Food } from "@/domain/foods/food";
import { useFollowStored } from "@/presentation/hooks/ui/useFollowStored";
import { useOwnFoods } from "./useOwnFoods";

export function useCustomFoodForm(
  id: string,
  initial: CustomFoodDraft,
): { form: UseFormReturn<CustomFoodDraft, unknown, Food>; draft: CustomFoodDraft } {
  const ownFoods = useOwnFoods();
  const form = useForm<CustomFoodDraft, unknown, Food>({
    resolver: zodResolver(customFoodSchema(id, ownFoods)),
    defaultValues: initial,
  });
  useFollowStored(form, initial);
  const draft = useWatch({
    control: form.control,
    compute: (values: CustomFoodDraft) => ({ ...values }),
  });

  const previous = useRef(draft);
  useEffect(() => {
    const fluid = prefilledFluid(previous.current, draft);
    previous.current = draft;
    if (fluid !== draft.waterMl) form.setValue("waterMl", fluid);
  }, [draft, form]);

  return { form, draft };
}
