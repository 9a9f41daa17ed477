import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Spinner } from "@/components/ui/Spinner"
import { Text } from "@/components/ui/Text"
import type { BookForm } from "@/lib/books/useBookForm"

import { BookCover } from "./BookCover"
import { PresetCoverPicker } from "./PresetCoverPicker"

export function CoverPreview({ form }: { form: BookForm }): ReactNode {
  const { t } = useTranslation()
  const title = useWatch({ control: form.control, name: "title" })
  return (
    <View className="items-center justify-center">
      <BookCover cover={form.cover} title={title} width={92} />
      {form.isCoverLoading && (
        <View className="absolute rounded-full bg-card p-2">
          <Spinner label={t("books.form.loadingCover")} />
        </View>
      )}
    </View>
  )
}

export function CoverField({ form }: { form: BookForm }): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="gap-1">
      <Text variant="captionStrong">{t("books.form.cover")}</Text>
      <PresetCoverPicker cover={form.cover} onChange={form.chooseCover} />
      <View className="flex-row flex-wrap gap-2 pt-2">
        <Button
          size="small"
          icon={Images}
          label={t("books.form.fromLibrary")}
          onPress={() => form.pickCover("library")}
          className="grow"
        />
        <Button
          size="small"
          icon={Camera}
          label={t("books.form.takePhoto")}
          onPress={() => form.pickCover("camera")}
          className="grow"
        />
      </View>
    </View>
  )
}
