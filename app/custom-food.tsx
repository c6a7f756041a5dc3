import type { ReactNode } from "react";
import { isBlank } from "@/domain/foods/customFoodDraft";
import { isPoured, metricUnit, SERVING_UNITS, typedServing } from "@/domain/foods/ownServing";
import { NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients/nutrientTable";
import { unitName } from "@/domain/units/foodUnits";
import { withUnit } from "@/domain/units/quantityDraft";
import { DoubtDialog } from "@/presentation/components/editors/DoubtDialog";
import { EditorScreen } from "@/presentation/components/editors/EditorScreen";
import { LabelResult } from "@/presentation/components/editors/LabelResult";
import { NutrientField } from "@/presentation/components/nutrients/NutrientField";
import { Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { Choices } from "@/presentation/components/ui/Choices";
import { Field, FormField } from "@/presentation/components/ui/Field";
import { SwitchRow } from "@/presentation/components/ui/SwitchRow";
import { useCustomFoodForm } from "@/presentation/hooks/foods/useCustomFoodForm";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { useOwnItemEditor } from "@/presentation/hooks/foods/useOwnItemEditor";
import type { ScreenProps } from "@/presentation/navigation/routes";

const HINTS: Partial<Record<NutrientKey, string>> = {
  sodiumMg: "If the label lists salt instead, enter it here and choose “g salt”.",
  phosphorusMg:
    "Labels often leave out phosphorus even when the food has it. If yours does, leave this blank.",
  waterMl: "Counts toward your fluid only if this is a drink, or goes into a soup.",
};

export function CustomFoodScreen({ route: { params } }: ScreenProps<"CustomFood">): ReactNode {
  const saved = useFoodLookup().food(params.id ?? "");
  const editor = useOwnItemEditor(saved, params.thenLog, params.amount);
  const { form, draft, change, save, doubt, answer } = useCustomFoodForm(
    editor,
    saved,
    params.name,
  );
  const { control, formState } = form;
  const { serving, labelAmount, isDrink } = draft;

  return (
    <EditorScreen
      noun="food"
      editor={editor}
      saved={saved}
      hasChanges={formState.isDirty}
      onSave={save}
    >
      <Card>
        <FormField control={control} name="name" label="Name" />
        <Field
          isNumber
          label="Serving size"
          value={serving.text}
          error={formState.errors.serving?.message}
          onChangeText={(text) => change({ serving: typedServing(text, serving, isDrink) })}
        />
        <Choices
          label="Unit"
          options={SERVING_UNITS}
          value={serving.unit}
          textOf={unitName}
          onChange={(unit) => change({ serving: withUnit(serving, unit) })}
        />
        <SwitchRow
          label="This is a drink"
          isOn={isDrink}
          onChange={(isOn) => change({ isDrink: isOn })}
        />
        <Caption>
          {isPoured(serving.unit) && !isDrink && "While this is off, none of it counts as fluid. "}
          Soup, ice cream and gelatin count as drinks too.
        </Caption>
      </Card>
      <Card title="From the label">
        <Field
          isNumber
          label={`Label values are per (${metricUnit(serving.unit).label})`}
          value={labelAmount.text}
          error={formState.errors.labelAmount?.message}
          hint={
            isBlank(labelAmount)
              ? "Leave blank if they are for one serving."
              : "The values below are for this amount, whatever the serving size."
          }
          onChangeText={(text) => change({ labelAmount: { text } })}
        />
        {NUTRIENT_KEYS.map((key) => (
          <NutrientField
            key={key}
            control={control}
            name={key}
            writtenOn="label"
            hint={HINTS[key]}
          />
        ))}
        <Caption>A blank nutrient is saved as “not listed”, never as zero.</Caption>
      </Card>
      <LabelResult draft={draft} saved={saved} />
      {doubt && <DoubtDialog doubt={doubt} onAnswer={answer} />}
    </EditorScreen>
  );
}
