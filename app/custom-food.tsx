import type { ReactNode } from "react";
import { blankFoodDraft, foodDraftOf } from "@/domain/foods/customFoodForm";
import { type NutrientKey, NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { EditorScreen } from "@/presentation/components/editors/EditorScreen";
import { LabelResult } from "@/presentation/components/editors/LabelResult";
import { Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { Choices } from "@/presentation/components/ui/Choices";
import { FormField } from "@/presentation/components/ui/Field";
import { SwitchRow } from "@/presentation/components/ui/SwitchRow";
import { useCustomFoodForm } from "@/presentation/hooks/foods/useCustomFoodForm";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { useOwnItemEditor } from "@/presentation/hooks/foods/useOwnItemEditor";
import type { ScreenProps } from "@/presentation/navigation/routes";

const UNITS = ["g", "mL"] as const;
const HINTS: Partial<Record<NutrientKey, string>> = {
  phosphorusMg:
    "Labels often leave out phosphorus even when the food has it. If yours does, leave this blank.",
  waterMl: "Counts toward your fluid only if this is a drink.",
};
const EDITED = { shouldDirty: true };

export function CustomFoodScreen({ route: { params } }: ScreenProps<"CustomFood">): ReactNode {
  const saved = useFoodLookup().food(params.id ?? "");
  const editor = useOwnItemEditor(saved, params.thenLog, params.amount);
  const { form, draft } = useCustomFoodForm(
    editor.id,
    saved ? foodDraftOf(saved) : blankFoodDraft(params.name),
  );
  const { control, setValue } = form;

  return (
    <EditorScreen
      noun="food"
      editor={editor}
      saved={saved}
      hasChanges={form.formState.isDirty}
      onSave={form.handleSubmit(editor.save)}
    >
      <Card>
        <FormField control={control} name="name" label="Name" />
        <SwitchRow
          label="This is a drink"
          isOn={draft.isDrink}
          onChange={(isOn) => setValue("isDrink", isOn, EDITED)}
        />
        <Caption>Soup, ice cream and gelatin count as drinks too.</Caption>
        <FormField isNumber control={control} name="servingSize" label="Serving size" />
        <Choices
          label="Unit"
          options={UNITS}
          value={draft.servingUnit}
          onChange={(unit) => setValue("servingUnit", unit, EDITED)}
        />
      </Card>
      <Card title="From the label">
        <FormField
          isNumber
          control={control}
          name="labelAmount"
          label={`Label values are per (${draft.servingUnit})`}
          hint="Leave blank if they are for one serving."
        />
        <Caption>A blank nutrient is saved as “not listed”, never as zero.</Caption>
        {Object.values(NUTRIENTS).map(({ key, label, unit }) => (
          <FormField
            key={key}
            isNumber
            control={control}
            name={key}
            label={`${label} (${unit})`}
            hint={HINTS[key]}
          />
        ))}
      </Card>
      <LabelResult draft={draft} />
    </EditorScreen>
  );
}
