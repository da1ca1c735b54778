import type { Category } from "@/api";
import type { IconName } from "@/components";

export const CATEGORY_LABELS: Record<Category, string> = {
  sop: "SOP",
  audit: "Audit",
  safety: "Safety",
};

export const CATEGORY_ICONS: Record<Category, IconName> = {
  sop: "list-outline",
  audit: "clipboard-outline",
  safety: "shield-checkmark-outline",
};
