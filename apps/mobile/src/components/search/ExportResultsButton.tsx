import Share from "lucide-react-native/icons/share"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { ExportSheet } from "@/components/export/ExportSheet"
import { CaptionButton } from "@/components/ui/CaptionButton"
import type { BookNotes } from "@/lib/export/noteExport"
import { useMarkdownActions } from "@/lib/export/useExportActions"
import type { SearchFilter } from "@/lib/search/repository"

interface ExportResultsButtonProps {
  filter: SearchFilter
  results: BookNotes[]
}

/** Copies or shares every note that matches `filter`, grouped by book. */
export function ExportResultsButton({ filter, results }: ExportResultsButtonProps): ReactNode {
  const { t } = useTranslation()
  // Until the first tap the sheet is not mounted, so that a keystroke runs none of its queries.
  const [sheetState, setSheetState] = useState<"unmounted" | "open" | "closed">("unmounted")
  const title = [...filter.tags, ...filter.terms].join(" ") || t("exporting.searchResults")
  const actions = useMarkdownActions({ title, groups: results })
  return (
    <>
      <CaptionButton
        icon={Share}
        label={t("exporting.export")}
        color="foreground"
        onPress={() => setSheetState("open")}
      />
      {sheetState !== "unmounted" && (
        <ExportSheet
          isOpen={sheetState === "open"}
          groups={results}
          actions={actions}
          onClose={() => setSheetState("closed")}
        />
      )}
    </>
  )
}
