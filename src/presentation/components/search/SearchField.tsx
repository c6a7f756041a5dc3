import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";
import { Field } from "@/presentation/components/ui/Field";

export const SearchField = (props: TextInputProps): ReactNode => (
  <Field
    label="Search foods"
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    clearButtonMode="while-editing"
    {...props}
  />
);
