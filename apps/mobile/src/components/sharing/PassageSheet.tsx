import Copy from "lucide-react-native/icons/copy"
import MessageSquareText from "lucide-react-native/icons/message-square-text"
import Share from "lucide-react-native/icons/share"
import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Sheet } from "@/components/ui/Sheet"
import { Switch } from "@/components/ui/Switch"
import { Text } from "@/components/ui/Text"
import { getBookCover } from "@/lib/books/cover"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { useLibrary } from "@/lib/library/LibraryContext"
import { isPageGuessed } from "@/lib/notes/pageLabel"
import { getCardLayout } from "@/lib/sharing/cardLayout"
import { formatPassageText } from "@/lib/sharing/citation"
import { createPassage, getPlainThought, listPassageTexts } from "@/lib/sharing/passage"
import { copyPassage, sharePassageImage, sharePassageText } from "@/lib/sharing/passageActions"
import {
  closePassageSheet,
  type PassageRequest,
  usePassageSheetStore,
} from "@/lib/sharing/usePassageSharing"
import { useViewportSize } from "@/lib/zoom/useViewportSize"

import { CardPreview } from "./CardPreview"
import { getCardWidth, PassageCard } from "./PassageCard"
import { PassageChoice } from "./PassageChoice"

/** Leaves room for the sheet's title and controls on a screen of 568 pt. */
const MAX_WINDOW_HEIGHT_RATIO = 0.43

function PassageSheetContent({ book, note }: PassageRequest): ReactNode {
  const { t } = useTranslation()
  const library = useLibrary()
  const windowHeight = useWindowDimensions().height
  const cardRef = useRef<ComponentRef<typeof View>>(null)
  const { viewportSize: measuredSize, measureViewport: measureCard } = useViewportSize()
  const [passageIndex, setPassageIndex] = useState<number | null>(null)
  const [includesThought, setIncludesThought] = useState(false)

  const passageCount = listPassageTexts(note).length
  const passage = createPassage(book, note, { passageIndex, includesThought })
  const layout = getCardLayout(passage)
  const cardSize = measuredSize ?? { width: getCardWidth(), height: getCardWidth() }
  const notice = [
    layout.isShortened && t("sharing.shortened"),
    isPageGuessed(note) && t("sharing.guessedPage"),
  ]
    .filter(Boolean)
    .join(" ")
  useAnnouncement(notice || null)

  async function shareImage(): Promise<void> {
    const view = cardRef.current
    if (view) await sharePassageImage(library, passage, { view, size: cardSize })
  }

  async function copyText(): Promise<void> {
    if (await copyPassage(library, passage)) closePassageSheet()
  }

  return (
    <View className="gap-2">
      <CardPreview
        cardSize={cardSize}
        maxHeight={windowHeight * MAX_WINDOW_HEIGHT_RATIO}
        label={formatPassageText(passage)}
      >
        <PassageCard
          ref={cardRef}
          passage={passage}
          layout={layout}
          cover={getBookCover(book)}
          onLayout={measureCard}
        />
      </CardPreview>
      {notice !== "" && (
        <Text variant="caption" color="muted-foreground" className="text-center">
          {notice}
        </Text>
      )}
      <View className="pt-1">
        {passageCount > 1 && (
          <PassageChoice
            passageCount={passageCount}
            passageIndex={passageIndex}
            onChange={setPassageIndex}
          />
        )}
        {getPlainThought(note) !== "" && (
          <View className="min-h-11 flex-row items-center gap-3">
            <Text className="flex-1">{t("sharing.includeThought")}</Text>
            <Switch
              label={t("sharing.includeThought")}
              value={includesThought}
              onChange={setIncludesThought}
            />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          icon={Copy}
          label={t("sharing.copyText")}
          onPress={copyText}
          className="grow"
        />
        <Button
          size="small"
          icon={MessageSquareText}
          label={t("sharing.shareText")}
          onPress={() => sharePassageText(library, passage)}
          className="grow"
        />
      </View>
      <Button variant="primary" icon={Share} label={t("sharing.shareImage")} onPress={shareImage} />
    </View>
  )
}

/** Shows the sheet of `usePassageSharing`. Each request starts without the thought. */
export function PassageSheetHost(): ReactNode {
  const { t } = useTranslation()
  const { request, isOpen } = usePassageSheetStore()
  // The store outlives the app's views when Android recreates its activity.
  useEffect(() => closePassageSheet, [])
  if (!request) return null
  return (
    <Sheet key={request.id} isOpen={isOpen} onClose={closePassageSheet} title={t("sharing.title")}>
      <PassageSheetContent {...request} />
    </Sheet>
  )
}
