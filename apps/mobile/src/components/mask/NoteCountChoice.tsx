import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { useSettings, useUpdateSettings } from "@/lib/settings/queries"

const VALUES = ["one", "each"] as const

/** The choice is a setting, so it also holds for later photos and for imports. */
export function NoteCountChoice(): ReactNode {
  const { t } = useTranslation()
  const { isNotePerPassage } = useSettings()
  const updateSettings = useUpdateSettings()
  return (
    <SegmentedControl
      isInBar
      label={t("mask.noteCount.label")}
      options={VALUES.map(value => ({ value, label: t(`mask.noteCount.${value}`) }))}
      value={isNotePerPassage ? "each" : "one"}
      onChange={value => updateSettings({ isNotePerPassage: value === "each" })}
    />
  )
}
