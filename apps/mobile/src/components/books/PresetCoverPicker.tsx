import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Pressable } from "@/components/ui/Pressable"
import type { Cover } from "@/lib/books/cover"
import { PRESET_COVERS } from "@/lib/books/presetCovers"
import { mergeClassNames } from "@/lib/theme/classNames"

import { BookCover } from "./BookCover"

const COLUMN_COUNT = 6
/** The selection ring and its gap, on both sides of a cover. */
const RING_WIDTH_PT = 10
const MIN_CELL_WIDTH_PT = 48

interface PresetCoverPickerProps {
  cover: Cover
  onChange: (cover: Cover) => void
}

export function PresetCoverPicker({ cover, onChange }: PresetCoverPickerProps): ReactNode {
  const { t } = useTranslation()
  const [rowWidth, setRowWidth] = useState(0)
  const cellWidth = Math.max(MIN_CELL_WIDTH_PT, Math.floor((rowWidth - 1) / COLUMN_COUNT))
  return (
    <View
      role="radiogroup"
      aria-label={t("books.form.cover")}
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
      className="-mx-[5px] flex-row flex-wrap justify-between"
    >
      {PRESET_COVERS.map(({ name }, index) => {
        const preset = { kind: "preset", presetCoverId: index + 1 } as const
        const isSelected = cover.kind === "preset" && cover.presetCoverId === preset.presetCoverId
        return (
          <Pressable
            key={name}
            role="radio"
            aria-checked={isSelected}
            aria-label={t("books.form.presetCover", {
              number: preset.presetCoverId,
              name: t(`books.covers.${name}`),
            })}
            onPress={() => onChange(preset)}
            className={mergeClassNames(
              "rounded-[8px] border-2 p-[3px] active:opacity-70",
              isSelected ? "border-foreground" : "border-transparent"
            )}
          >
            <BookCover cover={preset} width={cellWidth - RING_WIDTH_PT} />
          </Pressable>
        )
      })}
    </View>
  )
}
