import type { Step, TemplateContent, TrainingItem } from "@/api";
import type { IconName } from "@/components";
import type { WorkspaceState } from "@/sync";

export const MAX_TRAINING_ITEM_COUNT = 20;

interface KindAppearance {
  label: string;
  icon: IconName;
}

const KIND_APPEARANCES: Record<TrainingItem["kind"], KindAppearance> = {
  text: { label: "Text", icon: "reader-outline" },
  image: { label: "Image", icon: "image-outline" },
  video: { label: "Video", icon: "videocam-outline" },
  link: { label: "Link", icon: "link-outline" },
};
const DOCUMENT_APPEARANCE: KindAppearance = { label: "Document", icon: "document-text-outline" };

export function getItemAppearance({
  kind,
  mediaUrl,
}: Pick<TrainingItem, "kind" | "mediaUrl">): KindAppearance {
  return kind === "link" && isUploadedFile(mediaUrl) ? DOCUMENT_APPEARANCE : KIND_APPEARANCES[kind];
}

/** Reports whether `mediaUrl` is a file on our server, which alone may get the member's token. */
export function isUploadedFile(mediaUrl = ""): boolean {
  return /^\/media\/[0-9a-f-]{36}$/.test(mediaUrl);
}

/** Returns the host of an http or https address, or undefined for any other text. */
export function getWebHost(address: string): string | undefined {
  return /^https?:\/\/(?:[^\s/?#\\]*@)?([^\s/?#\\:@]+)(?::\d+)?(?:[/?#]|$)/i.exec(address)?.[1];
}

/** Trims `text`, and adds the scheme to an address typed without one. */
export function normaliseWebAddress(text: string): string {
  const address = text.trim();
  return /^[\w-]+(\.[\w-]+)+(:\d+)?([/?#]|$)/.test(address) ? `https://${address}` : address;
}

export function listSteps(content: TemplateContent): Step[] {
  return content.sections.flatMap((section) => section.steps);
}

/** Returns when the member read each item, by item ID, including reads that have not synced. */
export function collectReadTimes(
  syncedReads: WorkspaceState["workingSet"]["trainingReads"],
  actions: WorkspaceState["actions"]
): Map<string, string> {
  const localReads = Object.values(actions).flatMap(({ item }) => item.trainingRead ?? []);
  return new Map([...localReads, ...syncedReads].map((read) => [read.trainingItemId, read.readAt]));
}
