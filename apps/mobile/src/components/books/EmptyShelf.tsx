import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { RecognitionNotice } from "@/components/guide/RecognitionNotice"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { useSampleActions } from "@/lib/sample/useSampleNote"

import { BookCover } from "./BookCover"

function CoverIllustration(): ReactNode {
  return (
    <View className="flex-row pb-3">
      <View className="mt-3 -mr-5" style={{ transform: [{ rotate: "-10deg" }] }}>
        <BookCover cover={{ kind: "preset", presetCoverId: 2 }} width={86} />
      </View>
      <View className="z-10">
        <BookCover cover={{ kind: "preset", presetCoverId: 4 }} width={96} />
      </View>
      <View className="mt-3 -ml-5" style={{ transform: [{ rotate: "10deg" }] }}>
        <BookCover cover={{ kind: "preset", presetCoverId: 1 }} width={86} />
      </View>
    </View>
  )
}

/** Below this window height the picture would push the notice about recognition out of view. */
const MIN_ILLUSTRATED_HEIGHT_PT = 700

/** Also the first launch: a reader who has a library never sees it. */
export function EmptyShelf({ onAddBook }: { onAddBook: () => void }): ReactNode {
  const { t } = useTranslation()
  const { openSample } = useSampleActions()
  const hasPicture = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT_PT
  return (
    <EmptyState
      picture={hasPicture && <CoverIllustration />}
      title={t("books.empty.title")}
      message={t("books.empty.message")}
      action={
        <View className="w-full max-w-96 gap-3">
          <View className="gap-1">
            <Button variant="primary" icon={Plus} label={t("books.addBook")} onPress={onAddBook} />
            <Button
              variant="plain"
              size="small"
              label={t("guide.sample.open")}
              onPress={openSample}
            />
          </View>
          <RecognitionNotice />
        </View>
      }
    />
  )
}
