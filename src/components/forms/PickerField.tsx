import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";

import { SIZE, SPACE } from "@/theme";

import { Icon, type IconName } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Field, type FieldProps } from "./Field";

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField(props: PickerFieldProps): ReactNode {
  const {
    valueText,
    placeholder = "Choose",
    icon = "chevron-down",
    onPress,
    onClear,
    ...fieldProps
  } = props;
  return (
    <Field {...fieldProps}>
      <XStack
        borderRadius="input"
        borderWidth={1}
        borderColor={props.errorMessage ? "danger" : "input-border"}
        backgroundColor="card"
      >
        <Touchable
          aria-label={`${props.label}: ${valueText ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={{
            flex: 1,
            flexDirection: "row",
            alignItems: "center",
            gap: SPACE.sm,
            minHeight: SIZE.touchTarget,
            paddingHorizontal: SPACE.md,
          }}
        >
          <Text color={valueText ? "text" : "secondary"} flex={1} numberOfLines={2}>
            {valueText ?? placeholder}
          </Text>
          <Icon name={icon} size={18} color="secondary" />
        </Touchable>
        {onClear && valueText !== undefined && (
          <IconButton
            icon="close-circle"
            label={`Clear ${props.label}`}
            color="secondary"
            onPress={onClear}
          />
        )}
      </XStack>
    </Field>
  );
}
