import { XStack } from "@tamagui/stacks";
import { type ReactNode, type Ref, useState } from "react";
import { type FieldValues, useController, type UseControllerProps } from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILY, FONT_SIZE, SIZE, SPACE, useColors, useThemeName } from "@/theme";

import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Field, type FieldProps } from "./Field";

const MULTILINE_MIN_HEIGHT = 88;

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text box without a visible label. Give it an `aria-label`. */
export function Input({
  hasError,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? "primary" : "input-border";
  return (
    <XStack
      alignItems="center"
      gap="sm"
      paddingLeft="md"
      borderRadius="input"
      borderWidth={1}
      borderColor={hasError ? "danger" : restingBorderColor}
      backgroundColor="card"
    >
      {leading}
      <TextInput
        {...props}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={useThemeName()}
        textAlignVertical={props.multiline ? "top" : "center"}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          {
            flex: 1,
            minWidth: 0,
            minHeight: props.multiline ? MULTILINE_MIN_HEIGHT : SIZE.touchTarget,
            paddingVertical: SPACE.md,
            paddingLeft: 0,
            paddingRight: trailing ? 0 : SPACE.md,
            color: colors.text,
            fontFamily: FONT_FAMILY.regular,
            fontSize: FONT_SIZE.body,
            outlineWidth: 0,
            outlineStyle: "solid",
          },
          style,
        ]}
      />
      {trailing}
    </XStack>
  );
}

type TextFieldProps = FieldProps & Omit<InputProps, "hasError">;

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Input aria-label={label} hasError={Boolean(errorMessage)} {...inputProps} />
    </Field>
  );
}

/** A `TextField` bound to a react-hook-form value. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: TextFieldProps & Pick<UseControllerProps<Values>, "control" | "name">): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="secondary" />}
      trailing={
        value !== "" && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondary"
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
