import type { ReactNode, Ref } from "react";
import type { TextInput } from "react-native";
import { Field } from "@/presentation/components/ui/Field";
import type { SearchText } from "@/presentation/hooks/search/useSearchText";
import { useColors } from "@/presentation/theme/theme";

interface Props {
  search: SearchText;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export const SearchField = ({ search, ...props }: Props): ReactNode => (
  <Field
    label="Search foods"
    placeholder="Try “2 eggs”"
    placeholderTextColor={useColors().softInk}
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    clearButtonMode="while-editing"
    value={search.typed}
    onChangeText={search.type}
    onSubmitEditing={() => search.searchFor(search.typed)}
    {...props}
  />
);
