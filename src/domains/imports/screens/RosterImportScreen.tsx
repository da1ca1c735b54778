import type { ReactNode } from "react";

import { describeError } from "@/api";
import { Banner, Button, Screen, ScrollBody, showToast, UnsavedChangesGuard } from "@/components";
import { formatCount } from "@/utils/numbers";

import { ChooseFileCard } from "../components/ChooseFileCard";
import { RosterInstructions } from "../components/RosterInstructions";
import { RosterPreviewList } from "../components/RosterPreviewList";
import { IMPORT_ERROR_MESSAGES } from "../messages";
import { useApplyRoster, useRosterPreview } from "../queries";
import { MEMBER_ROSTER, type RosterKind, SITE_ROSTER } from "../rosterKinds";
import { RosterResultScreen } from "./RosterResultScreen";

const UNSAVED_IMPORT_TEXT = {
  title: "Leave without importing?",
  message: "This is only a preview. Nothing from the file has been added or changed.",
  cancelLabel: "Stay",
  confirmLabel: "Leave",
};

export function SiteImportScreen(): ReactNode {
  return <RosterImportScreen kind={SITE_ROSTER} />;
}

export function MemberImportScreen(): ReactNode {
  return <RosterImportScreen kind={MEMBER_ROSTER} />;
}

function RosterImportScreen({ kind }: { kind: RosterKind }): ReactNode {
  const preview = useRosterPreview(kind);
  const { loaded, pendingRequest, errorMessage } = preview;
  const applyRoster = useApplyRoster(kind);
  const title = `Import ${kind.noun}s`;
  const isLoading = pendingRequest !== undefined;
  if (applyRoster.isSuccess) return <RosterResultScreen kind={kind} result={applyRoster.data} />;
  if (!loaded) {
    return (
      <Screen
        title={title}
        needsConnection
        footer={
          <Button
            label="Choose file"
            icon="document-attach-outline"
            flex={1}
            isLoading={isLoading}
            onPress={preview.chooseFile}
          />
        }
      >
        <ScrollBody>
          <Banner tone="danger" message={errorMessage} />
          <ChooseFileCard
            formatNames="Excel or CSV"
            isLoading={isLoading}
            onPress={preview.chooseFile}
          />
          <RosterInstructions kind={kind} />
        </ScrollBody>
      </Screen>
    );
  }

  const { source, choices, result } = loaded;
  const changeCount = result.createCount + result.updateCount;

  async function importRows(): Promise<void> {
    try {
      await applyRoster.mutateAsync({ source, choices });
    } catch (error) {
      showToast(describeError(error, IMPORT_ERROR_MESSAGES), { isError: true });
    }
  }

  return (
    <Screen
      title={title}
      subtitle="Preview"
      needsConnection
      footer={
        <Button
          label={changeCount > 0 ? `Import ${formatCount(changeCount, kind.noun)}` : "Import"}
          flex={1}
          isDisabled={changeCount === 0}
          isLoading={isLoading}
          onPress={importRows}
        />
      }
    >
      <RosterPreviewList
        kind={kind}
        result={result}
        fileName={source.name}
        errorMessage={errorMessage}
        choices={pendingRequest?.choices ?? choices}
        onChange={(nextChoices) => preview.loadPreview({ source, choices: nextChoices })}
        onChangeFile={preview.clearPreview}
      />
      <UnsavedChangesGuard isDirty={changeCount > 0} text={UNSAVED_IMPORT_TEXT} />
    </Screen>
  );
}
