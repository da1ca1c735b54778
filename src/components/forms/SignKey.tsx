import type { ReactNode } from "react";

import { SIZE } from "@/theme";
import { toggleSign } from "@/utils/numbers";

import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface SignKeyProps {
  label?: string;
  text: string;
  onChangeText: (text: string) => void;
}

/** The minus key that the decimal keypad lacks, for a number field's `trailing`. */
export function SignKey({ label = "Change sign", text, onChangeText }: SignKeyProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={{ width: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: "center" }}
      onPress={() => onChangeText(toggleSign(text))}
    >
      <Text variant="title" color="primary" textAlign="center">
        ±
      </Text>
    </Touchable>
  );
}
