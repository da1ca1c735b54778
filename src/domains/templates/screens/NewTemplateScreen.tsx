import type { ReactNode } from "react";

import { Screen, ScrollBody } from "@/components";

import { TemplateSources } from "../components/TemplateSources";
import { useStartDraft } from "../hooks/useStartDraft";

export function NewTemplateScreen(): ReactNode {
  return (
    <Screen title="New template">
      <ScrollBody>
        <TemplateSources onStart={useStartDraft("replace")} />
      </ScrollBody>
    </Screen>
  );
}
