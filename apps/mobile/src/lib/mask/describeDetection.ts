import type { TFunction } from "i18next"

import type { DetectionStatus } from "@/lib/recognition/useDetection"

import type { MaskedPhoto } from "./maskDraft"
import { groupPassages } from "./passages"

/** Returns the Mask screen's status line. */
export function describeDetection(
  t: TFunction,
  status: DetectionStatus,
  { boxes, selection }: MaskedPhoto
): string {
  if (status !== "done") return t(`mask.status.${status}`)

  const count = groupPassages(boxes).length
  const selectedCount = selection.passageIndexes.length
  if (count === 0) return t("mask.status.nothingFound")
  if (selectedCount === count) return t("mask.status.found", { count })
  if (selectedCount === 0) return t("mask.status.unselected", { count })
  return t("mask.status.partlySelected", { selectedCount, total: count })
}
