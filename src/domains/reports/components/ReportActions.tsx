import type { ReactNode } from "react";

import { Button, goBack, showToast } from "@/components";
import { resolvePhotoUri } from "@/domains/photos";
import { useWorkspace } from "@/domains/session";
import { ExportButton, type ExportTask, savePdf } from "@/domains/sharing";
import { useServices } from "@/services";
import type { FileReference } from "@/services/files";
import { getServerTimeMs } from "@/sync";

import { inlinePhotos } from "../pdf/inlinePhotos";
import { describeMissingImages, listFileNameParts, renderReportHtml } from "../pdf/reportHtml";
import type { Report } from "../report";

/** The footer of a completed run's report. */
export function ReportActions({ report }: { report: Report }): ReactNode {
  const workspace = useWorkspace();
  const { images, print } = useServices();

  async function createPdf(task: ExportTask): Promise<FileReference> {
    const photoUris = await inlinePhotos(report, {
      images,
      resolveUri: (photo) => resolvePhotoUri(workspace, photo),
      reportProgress: task.reportProgress,
    });
    const file = await savePdf({
      workspace,
      print,
      task,
      html: renderReportHtml(report, photoUris, getServerTimeMs(workspace)),
      nameParts: listFileNameParts(report),
    });
    const warning = describeMissingImages(photoUris);
    if (warning) showToast(warning, { isError: true });
    return file;
  }

  return (
    <ExportButton
      createFile={createPdf}
      leading={<Button label="Done" variant="secondary" onPress={goBack} />}
    />
  );
}
