import {
  applyMemberImport,
  applySiteImport,
  type Client,
  getMemberImportSample,
  getSiteImportSample,
  type ImportResult,
  type ImportSample,
  previewMemberImport,
  previewSiteImport,
} from "@/api";
import type { IconName } from "@/components";

import type { LayoutChoices } from "./layoutChoices";

type RosterOperation = (options: {
  client: Client;
  query: LayoutChoices;
  body: { file: Blob };
}) => Promise<{ data: ImportResult }>;

/** What differs between importing sites and importing members. */
export interface RosterKind {
  noun: string;
  icon: IconName;
  /** Shown before a file is chosen. */
  columns: { name: string; description: string }[];
  matchingRule: string;
  /** Shown in the preview when some rows are new. */
  creationNotice?: string;
  /** Labels the count of new rows once they are imported. */
  createdLabel: string;
  previewImport: RosterOperation;
  applyImport: RosterOperation;
  getSample: (options: { client: Client }) => Promise<{ data: ImportSample }>;
}

export const SITE_ROSTER: RosterKind = {
  noun: "site",
  icon: "storefront-outline",
  columns: [
    { name: "Code", description: "A unique reference, such as the store number" },
    { name: "Name", description: "What your team calls the site" },
    { name: "Time zone", description: "Such as Europe/London, or choose one for all later" },
  ],
  matchingRule: "A site whose code already exists is updated. Nothing is removed.",
  createdLabel: "Added",
  previewImport: previewSiteImport,
  applyImport: applySiteImport,
  getSample: getSiteImportSample,
};

export const MEMBER_ROSTER: RosterKind = {
  noun: "member",
  icon: "person-outline",
  columns: [
    { name: "Email", description: "The address that they will sign in with" },
    { name: "Name", description: "In one column, or as first and last name" },
    { name: "Role", description: "Worker if empty, or Auditor, Manager, Executive, Admin" },
    { name: "Sites", description: "Site codes or names, separated by commas" },
  ],
  matchingRule: "A member whose email address already exists is updated. Nobody is removed.",
  creationNotice: "Each new member is sent an invite by email.",
  createdLabel: "Invited",
  previewImport: previewMemberImport,
  applyImport: applyMemberImport,
  getSample: getMemberImportSample,
};
