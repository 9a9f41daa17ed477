import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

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

export function EmptyShelf({ onAddBook }: { onAddBook: () => void }): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState
      picture={<CoverIllustration />}
      title={t("books.empty.title")}
      message={t("books.empty.message")}
      action={
        <Button
          variant="primary"
          icon={Plus}
          label={t("books.addBook")}
          onPress={onAddBook}
          className="min-w-52"
        />
      }
    />
  )
}
