import { Text as TamaguiText, type TextProps as TamaguiTextProps } from "@tamagui/core";
import type { ReactNode } from "react";

import type { ColorName } from "@/theme";

const VARIANTS = {
  caption: { size: "caption", weight: "regular" },
  small: { size: "small", weight: "regular" },
  body: { size: "body", weight: "regular" },
  label: { size: "small", weight: "semibold" },
  strong: { size: "body", weight: "semibold" },
  title: { size: "title", weight: "semibold" },
  heading: { size: "heading", weight: "bold" },
  display: { size: "display", weight: "bold" },
} as const;

interface TextProps extends TamaguiTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: "regular" | "semibold" | "bold";
  color?: ColorName;
  /** Gives all digits the same width, for figures that change or line up. */
  isFigure?: boolean;
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  isFigure,
  ...props
}: TextProps): ReactNode {
  const { size } = VARIANTS[variant];
  const fontWeight = weight ?? VARIANTS[variant].weight;
  return (
    <TamaguiText
      fontFamily={fontWeight === "regular" ? "body" : fontWeight}
      fontSize={size}
      lineHeight={size}
      color={color}
      textAlign="left"
      maxFontSizeMultiplier={2}
      style={isFigure ? { fontVariant: ["tabular-nums"] } : undefined}
      {...props}
    />
  );
}
