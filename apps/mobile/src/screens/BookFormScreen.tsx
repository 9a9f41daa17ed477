import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { BookFields } from "@/components/books/BookFields"
import { CoverField, CoverPreview } from "@/components/books/CoverField"
import { Button } from "@/components/ui/Button"
import { Header } from "@/components/ui/Header"
import { READABLE_WIDTH_CLASSES, Screen } from "@/components/ui/Screen"
import { useBookForm } from "@/lib/books/useBookForm"
import { mergeClassNames } from "@/lib/theme/classNames"
import type { RootScreenProps } from "@/navigation/routes"

export function BookFormScreen({ route, navigation }: RootScreenProps<"BookForm">): ReactNode {
  const { bookId } = route.params
  const { t } = useTranslation()
  const form = useBookForm(bookId)
  return (
    <Screen>
      <Header
        isTitleCentered
        title={t(bookId === undefined ? "books.addBook" : "books.editBook")}
        leading={
          <Button
            variant="plain"
            size="small"
            label={t("common.cancel")}
            onPress={navigation.goBack}
          />
        }
      />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={mergeClassNames(
            "gap-4 px-4 pt-1 pb-4",
            READABLE_WIDTH_CLASSES
          )}
        >
          <CoverPreview form={form} />
          <BookFields form={form} />
          <CoverField form={form} />
        </ScrollView>
        <View className={mergeClassNames("px-4 pt-2 pb-3", READABLE_WIDTH_CLASSES)}>
          <Button
            variant="primary"
            label={t("common.save")}
            isBusy={form.isSaving || form.isCoverLoading}
            onPress={form.submitForm}
          />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  )
}
