import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, useWindowDimensions, View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Pressable } from "@/components/ui/Pressable"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { useViewportSize } from "@/lib/zoom/useViewportSize"

import { PassageNumber } from "./PassageNumber"

const LINE_HEIGHT_PT = 22
const TEXT_CLASSES = "text-[15px] leading-[22px]"

interface PassageListProps {
  texts: string[]
  /** Of each passage. */
  maxLineCount?: number
}

function PassageList({ texts, maxLineCount }: PassageListProps): ReactNode {
  if (texts.length === 1) {
    return (
      <View className="rounded-sm border-l-[3px] border-excerpt bg-muted px-3 py-2.5">
        <Text variant="excerpt" className={TEXT_CLASSES}>
          {texts[0]}
        </Text>
      </View>
    )
  }
  return texts.map((text, index) => (
    <View key={index} className="flex-row gap-2">
      <View className="pt-0.5">
        <PassageNumber index={index} />
      </View>
      <Text
        variant="excerpt"
        numberOfLines={maxLineCount}
        // Both ends show what is selected. Android can omit the middle only from a single line.
        ellipsizeMode={maxLineCount === 1 ? "middle" : "tail"}
        className={`flex-1 ${TEXT_CLASSES}`}
      >
        {maxLineCount === undefined ? text : text.replace(/\n+/g, " ")}
      </Text>
    </View>
  ))
}

/** As much of each passage as fits. A press shows all of them in full. */
export function SelectedText({ texts }: { texts: string[] }): ReactNode {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const { viewportSize, measureViewport } = useViewportSize()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const lineCount = (viewportSize?.height ?? 0) / (LINE_HEIGHT_PT * fontScale)
  const closeSheet = (): void => setIsSheetOpen(false)

  return (
    <>
      <ScrollView className="flex-1" contentContainerClassName="grow" onLayout={measureViewport}>
        <Pressable
          role="button"
          aria-label={t("mask.preview.open")}
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 grow gap-1 active:opacity-60"
        >
          <PassageList
            texts={texts}
            maxLineCount={Math.max(1, Math.floor(lineCount / texts.length))}
          />
        </Pressable>
      </ScrollView>
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={t("mask.preview.title")}>
        <PassageList texts={texts} />
        <Button label={t("mask.keepMarking")} onPress={closeSheet} />
      </Sheet>
    </>
  )
}
