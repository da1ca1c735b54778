import type { Verdict } from "@/api";
import type { Tone } from "@/theme";

const MIN_SUCCESS_SCORE_TENTHS = 850;
const MIN_WARNING_SCORE_TENTHS = 700;

/** Returns the colour of a score. A `verdict` takes precedence over the default thresholds. */
export function getScoreTone(scoreTenths: number | undefined, verdict?: Verdict): Tone {
  if (verdict) return verdict === "passed" ? "success" : "danger";
  if (scoreTenths === undefined) return "neutral";
  if (scoreTenths >= MIN_SUCCESS_SCORE_TENTHS) return "success";
  return scoreTenths >= MIN_WARNING_SCORE_TENTHS ? "warning" : "danger";
}
