import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AIM_FIELDS, AIM_NAMES, AIMS, type Goals } from "@/domain/goals/goals";
import { NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { NutrientField } from "@/presentation/components/nutrients/NutrientField";
import { Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { Choices } from "@/presentation/components/ui/Choices";
import { DiscardQuestion } from "@/presentation/components/ui/DiscardQuestion";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { useGoalsForm } from "@/presentation/hooks/goals/useGoalsForm";
import { useDraftGuard } from "@/presentation/hooks/ui/useDraftGuard";
import { UnitQuestion } from "./UnitQuestion";

interface Props {
  header: ReactNode;
  note: string;
  goals: Goals;
  onSaved?(): void;
}

const styles = StyleSheet.create({ goal: { gap: 8 } });

export function GoalsForm({ header, note, goals, onSaved }: Props): ReactNode {
  const guard = useDraftGuard();
  const { control, isChanged, submit, question } = useGoalsForm(
    goals,
    () => onSaved && guard.leave(onSaved),
  );

  return (
    <Screen header={header} footer={<Button label="Save" onPress={submit} />}>
      <Notice icon="stethoscope" text={note} />
      <Card>
        {Object.values(NUTRIENTS).map(({ key, label }) => (
          <View key={key} style={styles.goal}>
            <NutrientField control={control} name={key} writtenOn="prescription" />
            {AIM_FIELDS[key] && (
              <Controller
                control={control}
                name={AIM_FIELDS[key]}
                render={({ field: { value, onChange } }) => (
                  <Choices
                    label={`${label} goal`}
                    options={AIMS}
                    value={value}
                    textOf={(aim) => AIM_NAMES[aim]}
                    onChange={onChange}
                  />
                )}
              />
            )}
            {key === "proteinG" && (
              <Caption>Choose “Reach” if your clinician gave you a minimum, not a limit.</Caption>
            )}
          </View>
        ))}
      </Card>
      {question && <UnitQuestion {...question} />}
      {onSaved && <DiscardQuestion hasChanges={isChanged} guard={guard} />}
    </Screen>
  );
}
