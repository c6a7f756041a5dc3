import { type ReactNode, useState } from "react";
import { type Control, type FieldPath, useController } from "react-hook-form";
import {
  conversionText,
  inUnit,
  type NutrientDraft,
  unitOfDraft,
} from "@/domain/nutrients/nutrientDraft";
import { type NutrientKey, NUTRIENTS, type PerNutrient } from "@/domain/nutrients/nutrientTable";
import { unitsOf, unitText, type WrittenOn } from "@/domain/nutrients/nutrientUnits";
import { Announcement } from "@/presentation/components/ui/Announcement";
import { AppText } from "@/presentation/components/ui/AppText";
import { Choices } from "@/presentation/components/ui/Choices";
import { Field } from "@/presentation/components/ui/Field";
import { Icon } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";

interface Props<Values extends PerNutrient<NutrientDraft>, Output> {
  control: Control<Values, unknown, Output>;
  name: NutrientKey & FieldPath<Values>;
  writtenOn: WrittenOn;
  hint?: string;
}

const useStyles = themedStyles((colors) => ({
  unit: { minWidth: 96, paddingLeft: 14, paddingRight: 8 },
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
}));

/** A nutrient's amount, whose unit is typed after the number or picked beside it. */
export function NutrientField<Values extends PerNutrient<NutrientDraft>, Output>({
  control,
  name,
  writtenOn,
  hint,
}: Props<Values, Output>): ReactNode {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const key: NutrientKey = name;
  const draft: NutrientDraft = value;
  const { label, noun } = NUTRIENTS[key];
  const units = unitsOf(key, writtenOn);
  const typed = unitOfDraft(key, draft, writtenOn);
  const unit = typed.ok ? typed.value : draft.unit;
  const conversion = conversionText(key, draft, writtenOn);

  const unitButton = (
    <Tap
      aria-label={`Unit of ${noun}: ${unitText(unit)}`}
      aria-expanded={isPicking}
      style={[styles.unit, styles.button]}
      onPress={() => setIsPicking(!isPicking)}
    >
      <AppText type="label">{unitText(unit)}</AppText>
      <Icon name={isPicking ? "chevron-up" : "chevron-down"} />
    </Tap>
  );
  const onlyUnit = (
    <AppText aria-hidden type="label" style={styles.unit}>
      {unit}
    </AppText>
  );

  return (
    <Field
      isNumber
      ref={ref}
      label={label}
      aria-label={`${label} (${unitText(draft.unit)})`}
      value={draft.text}
      error={fieldState.error?.message}
      hint={hint}
      onChangeText={(text) => onChange({ text, unit: draft.unit })}
      beside={units.length > 1 ? unitButton : onlyUnit}
      below={
        <>
          {isPicking && (
            <Choices
              label={`Units of ${noun}`}
              options={units}
              value={unit}
              textOf={(each) => unitText(each)}
              onChange={(picked) => {
                onChange(inUnit(key, draft, picked));
                setIsPicking(false);
              }}
            />
          )}
          {conversion ? (
            <>
              <Announcement text={conversion} />
              <AppText>{conversion}</AppText>
            </>
          ) : null}
        </>
      }
    />
  );
}
