import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { Tone } from "@/theme";

import { Button, type ButtonProps } from "../ui/Button";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { useAnnouncement } from "./useAnnouncement";

const TONE_ICONS: Record<Tone, IconName> = {
  primary: "information-circle",
  neutral: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

interface BannerProps {
  tone: Tone;
  /** Nothing is shown without a message. */
  message: string | undefined;
  title?: string;
  icon?: IconName;
  action?: Pick<ButtonProps, "label" | "onPress">;
}

export function Banner({ tone, message, title, icon, action }: BannerProps): ReactNode {
  useAnnouncement(tone === "danger" ? message : undefined);
  if (!message) return null;
  return (
    <XStack
      role={tone === "danger" ? "alert" : "status"}
      alignItems="center"
      gap="sm"
      paddingHorizontal="md"
      borderRadius="button"
      backgroundColor={`${tone}-tint`}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={tone} />
      <Text variant="small" color={tone} flex={1} paddingVertical="md">
        {title ? <Text variant="label" color={tone}>{`${title} `}</Text> : null}
        {message}
      </Text>
      {action && <Button {...action} variant="link" />}
    </XStack>
  );
}
