import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { EmptyState } from "@/components";

import { useStartDraft } from "../hooks/useStartDraft";
import { TemplateSources } from "./TemplateSources";

export function FirstTemplatePrompt(): ReactNode {
  return (
    <YStack>
      <EmptyState
        icon="document-text-outline"
        title="Create your first checklist"
        message="Turn a procedure into steps that your team can follow at every site."
      />
      <TemplateSources onStart={useStartDraft("push")} />
    </YStack>
  );
}
