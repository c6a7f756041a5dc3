import { type ComponentProps, type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { FormField } from "@/presentation/components/ui/Field";
import { SwitchRow } from "@/presentation/components/ui/SwitchRow";

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormField<Values, Output>>,
): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <>
      <FormField secureTextEntry={!isShown} autoCapitalize="none" autoCorrect={false} {...props} />
      <SwitchRow label="Show what I type" isOn={isShown} onChange={setIsShown} />
    </>
  );
}
