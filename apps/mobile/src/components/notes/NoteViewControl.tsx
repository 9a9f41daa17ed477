import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { settings } from "@/lib/database/schema"
import { useSettings, useUpdateSettings } from "@/lib/settings/queries"

/** Switches between the list and the Read view, for all books. */
export function NoteViewControl(): ReactNode {
  const { t } = useTranslation()
  const { noteView } = useSettings()
  const updateSettings = useUpdateSettings()
  return (
    <SegmentedControl
      isCompact
      label={t("notes.view.label")}
      options={settings.noteView.enumValues.map(value => ({
        value,
        label: t(`notes.view.${value}`),
      }))}
      value={noteView}
      onChange={value => updateSettings({ noteView: value })}
    />
  )
}
