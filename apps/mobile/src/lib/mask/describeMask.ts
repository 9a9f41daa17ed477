import type { TFunction } from "i18next"

import type { DetectionStatus } from "@/lib/recognition/useDetection"

import { isDetectedSelection } from "./maskDraft"
import { groupPassages } from "./passages"
import type { ResolvedMask } from "./resolveMask"

function describePassages(t: TFunction, mask: ResolvedMask): string {
  const count = mask.passages.length
  if (count > 0)
    return t(isDetectedSelection(mask) ? "mask.status.found" : "mask.status.selected", { count })
  const detectedCount = groupPassages(mask.boxes).length
  return detectedCount > 0
    ? t("mask.status.unselected", { count: detectedCount })
    : t("mask.status.nothingFound")
}

/** Returns the Mask screen's status line. */
export function describeMask(
  t: TFunction,
  status: DetectionStatus,
  mask: ResolvedMask,
  remarkCount: number
): string {
  if (status !== "done") return t(`mask.status.${status}`)
  const passages = describePassages(t, mask)
  return remarkCount > 0 ? t("mask.status.withRemarks", { passages, count: remarkCount }) : passages
}
