import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { Text as NativeText, useWindowDimensions, View } from "react-native"
import { ScrollView } from "react-native-gesture-handler"

import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import { INITIAL_PREVIEW_NOTE_COUNT } from "@/lib/export/exportNotes"
import { type BookNotes, filterGroups } from "@/lib/export/noteExport"
import { useExportMarkdown } from "@/lib/export/queries"
import { MONOSPACE_FONT_FAMILY } from "@/lib/theme/fonts"

/** Leaves room for the sheet's title and buttons on a screen of 568 pt. */
const MAX_WINDOW_HEIGHT_RATIO = 0.36
const NOTE_COUNT_INCREMENT = 40
/** Captures, so that `split` returns the headings at the odd indexes. */
const HEADING_LINE_PATTERN = /^(#{2,3} .*)$/m

function renderSource(markdown: string): ReactNode[] {
  return markdown.split(HEADING_LINE_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} className="font-bold">
        {part}
      </NativeText>
    )
  )
}

interface ExportPreviewProps {
  groups: BookNotes[]
  /** The exported notes of `groups`, in their order. */
  noteIds: string[]
}

/** The Markdown source. It formats only the notes that it shows. */
export function ExportPreview({ groups, noteIds }: ExportPreviewProps): ReactNode {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  const [visibleCount, setVisibleCount] = useState(INITIAL_PREVIEW_NOTE_COUNT)
  const markdown = useExportMarkdown(filterGroups(groups, noteIds.slice(0, visibleCount)))
  const hiddenCount = noteIds.length - visibleCount
  return (
    <View className="overflow-hidden rounded-lg bg-muted">
      {/* This ScrollView takes precedence over the sheet's pan gesture. */}
      <ScrollView
        role="region"
        // The native ScrollView ignores aria-label.
        accessibilityLabel={t("exporting.preview")}
        tabIndex={0}
        nestedScrollEnabled
        style={{ maxHeight: height * MAX_WINDOW_HEIGHT_RATIO }}
      >
        <View className="p-3.5">
          <Text variant="caption" style={{ fontFamily: MONOSPACE_FONT_FAMILY }}>
            {renderSource(markdown.trimEnd())}
          </Text>
          {hiddenCount > 0 && (
            <Button
              variant="plain"
              size="small"
              label={t("exporting.showMore", { hiddenCount })}
              onPress={() => setVisibleCount(visibleCount + NOTE_COUNT_INCREMENT)}
            />
          )}
        </View>
      </ScrollView>
    </View>
  )
}
