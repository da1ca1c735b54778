import { type IssueStatus, type Severity, zSeverity } from "@/api";
import type { ChipProps, Option } from "@/components";

export const SEVERITY_CHIPS: Record<Severity, Required<ChipProps>> = {
  low: { label: "Low", tone: "neutral", icon: "flag-outline" },
  medium: { label: "Medium", tone: "warning", icon: "flag" },
  high: { label: "High", tone: "danger", icon: "flag" },
  critical: { label: "Critical", tone: "danger", icon: "flame" },
};

export const ISSUE_STATUS_CHIPS: Record<IssueStatus, Required<ChipProps>> = {
  open: { label: "Open", tone: "neutral", icon: "ellipse-outline" },
  in_progress: { label: "In progress", tone: "primary", icon: "play" },
  resolved: { label: "Resolved", tone: "success", icon: "checkmark-done" },
  verified: { label: "Verified", tone: "success", icon: "shield-checkmark" },
};

export const PAST_DUE_CHIP: ChipProps = { label: "Past due", tone: "danger", icon: "alarm" };
export const NEW_OWNER_CHIP: ChipProps = {
  label: "Needs a new owner",
  tone: "warning",
  icon: "person-remove",
};
export const ANSWER_CHANGED_CHIP: ChipProps = { label: "Answer changed", icon: "swap-horizontal" };

export const SEVERITY_OPTIONS: Option<Severity>[] = zSeverity.options.map((value) => ({
  value,
  label: SEVERITY_CHIPS[value].label,
}));
