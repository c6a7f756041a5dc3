import { type ReactNode, type Ref, useState } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { Platform, TextInput, type TextInputProps, View } from "react-native";
import { layout, RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { TYPE, useTextScale } from "@/presentation/theme/typography";
import { Announcement } from "./Announcement";
import { AppText, Caption } from "./AppText";
import { Icon } from "./Icon";
import { useAttempts, useErrorSpot } from "./PageErrors";

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  isNumber?: boolean;
  /** On the input's own line. */
  beside?: ReactNode;
  /** Between the input and its error. */
  below?: ReactNode;
  ref?: Ref<TextInput>;
}

const NARROWEST_INPUT = 76;

// The decimal pads lack the slash and the space that fractions need.
const NUMBER_INPUT: TextInputProps = {
  keyboardType: Platform.select({
    ios: "numbers-and-punctuation",
    android: "phone-pad",
    default: "decimal-pad",
  }),
  autoCorrect: false,
  selectTextOnFocus: true,
  returnKeyType: "done",
};

const useStyles = themedStyles((colors) => ({
  input: {
    ...TYPE.body.style,
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.ink,
  },
  focused: {
    borderColor: colors.green,
    outlineColor: colors.green,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.red, outlineColor: colors.red },
}));

interface ErrorProps {
  message: string;
  label?: string;
}

function ErrorLine({ message, label }: ErrorProps): ReactNode {
  return (
    <View ref={useErrorSpot(true)} collapsable={false} role="alert" style={layout.row}>
      <Announcement isAlert text={label ? `${label}: ${message}` : message} />
      <Icon name="alert-circle" color="red" size={18} />
      <AppText type="caption" color="red" style={layout.shrink}>
        {message}
      </AppText>
    </View>
  );
}

/** Drawn anew, and so heard again, at each try of the page's main action. */
export const InlineError = (props: ErrorProps): ReactNode => (
  <ErrorLine key={useAttempts()} {...props} />
);

export function Field({ label, hint, error, isNumber, beside, below, ...props }: Props): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const inputRoom = { minWidth: NARROWEST_INPUT * useTextScale() };
  return (
    <View ref={useErrorSpot(Boolean(error))} collapsable={false} style={layout.tightStack}>
      <AppText type="label">{label}</AppText>
      <View style={layout.wrap}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          style={[
            styles.input,
            Boolean(beside) && inputRoom,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...(isNumber && NUMBER_INPUT)}
          {...props}
        />
        {beside}
      </View>
      {below}
      {error ? <InlineError label={label} message={error} /> : null}
      {hint ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props & { control: Control<Values, unknown, Output>; name: FieldPath<Values> }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
