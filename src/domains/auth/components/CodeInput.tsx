import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { Text } from "@/components";
import { SIZE, useThemeName } from "@/theme";

import { CODE_LENGTH, parseCodeInput } from "../signInCode";

/** iOS sends no touches, and so offers no Paste, to a view with an opacity of 0.01 or less. */
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One cell per digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View position="relative">
      <XStack gap="sm" aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isActive = isFocused && index === code.length;
          const restingBorderColor = isActive ? "primary" : "input-border";
          return (
            <View
              key={index}
              flex={1}
              minHeight={SIZE.mainButton}
              alignItems="center"
              justifyContent="center"
              borderRadius="input"
              borderWidth={isActive ? 2 : 1}
              borderColor={hasError ? "danger" : restingBorderColor}
              backgroundColor={isActive ? "primary-tint" : "card"}
            >
              <Text variant="heading" maxFontSizeMultiplier={1.3} isFigure>
                {code[index]}
              </Text>
            </View>
          );
        })}
      </XStack>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: code.length, end: code.length }}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={useThemeName()}
        style={[StyleSheet.absoluteFill, { opacity: INPUT_OPACITY, color: "transparent" }]}
      />
    </View>
  );
}
