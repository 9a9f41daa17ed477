import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { BookFields } from "@/components/books/BookFields"
import { CoverField, CoverPreview } from "@/components/books/CoverField"
import { Button } from "@/components/ui/Button"
import { Header } from "@/components/ui/Header"
import { READABLE_WIDTH_CLASSES, Screen } from "@/components/ui/Screen"
import { useBookForm } from "@/lib/books/useBookForm"
import { mergeClassNames } from "@/lib/theme/classNames"
import type { RootScreenProps } from "@/navigation/routes"

/** Between the caret and the keyboard: the Save bar and the lower edge of the field. */
const CARET_OFFSET_PT = 100

export function BookFormScreen({ route, navigation }: RootScreenProps<"BookForm">): ReactNode {
  const { t } = useTranslation()
  const form = useBookForm(route.params)
  const insets = useSafeAreaInsets()
  return (
    <Screen>
      <Header
        isTitleCentered
        title={t(form.isNewBook ? "books.addBook" : "books.editBook")}
        leading={
          <Button
            isInBar
            variant="plain"
            size="small"
            label={t("common.cancel")}
            onPress={navigation.goBack}
          />
        }
      />
      <KeyboardAwareScrollView bottomOffset={CARET_OFFSET_PT} keyboardShouldPersistTaps="handled">
        <View className={mergeClassNames("gap-4 px-4 pt-1 pb-4", READABLE_WIDTH_CLASSES)}>
          <CoverPreview form={form} />
          <BookFields form={form} scannedIsbn={route.params.scannedIsbn} />
          <CoverField form={form} />
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View className={mergeClassNames("bg-background px-4 pt-2 pb-3", READABLE_WIDTH_CLASSES)}>
          <Button
            isInBar
            variant="primary"
            label={t("common.save")}
            isBusy={form.isSaving || form.isCoverLoading}
            onPress={form.submitForm}
          />
        </View>
      </KeyboardStickyView>
    </Screen>
  )
}
