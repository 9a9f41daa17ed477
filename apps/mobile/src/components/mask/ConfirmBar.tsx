import Check from "lucide-react-native/icons/check"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { PAGE_INPUT_PROPS } from "@/components/notes/pageInputProps"
import { Button } from "@/components/ui/Button"
import { FieldError } from "@/components/ui/FieldError"
import { READABLE_WIDTH_CLASSES } from "@/components/ui/Screen"
import { MAX_BAR_FONT_SCALE, Text } from "@/components/ui/Text"
import { TextInput } from "@/components/ui/TextInput"
import { type PageField, parsePageField } from "@/lib/mask/pageField"
import { mergeClassNames } from "@/lib/theme/classNames"

/** The caption lies within the input's top padding, which does not grow with the font size. */
const MAX_CAPTION_FONT_SCALE = 1.2

/** On a narrower screen "Confirm 3 notes" fits only without its icon and with smaller gaps. */
const MIN_REGULAR_WIDTH_PT = 360

const LABEL_KEYS = {
  typed: "mask.page",
  sequence: "mask.pageGuessed",
  photo: "mask.pageFromPhoto",
} as const

interface ConfirmBarProps {
  pageField: PageField
  onPageChange: (pageField: PageField) => void
  noteCount: number
  isBusy: boolean
  onConfirm: () => void
}

/** The page field and Confirm, which stay above the keyboard. */
export function ConfirmBar({
  pageField,
  onPageChange,
  noteCount,
  isBusy,
  onConfirm,
}: ConfirmBarProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH_PT
  const [fieldAtFocus, setFieldAtFocus] = useState<PageField | null>(null)
  // A late detection result must not change the text under the cursor.
  const shownField = pageField.source === "typed" ? pageField : (fieldAtFocus ?? pageField)
  const isInvalid = parsePageField(pageField) === null
  const label = t(LABEL_KEYS[shownField.source ?? "typed"])

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className={mergeClassNames(READABLE_WIDTH_CLASSES, "gap-1.5 bg-background px-4 pt-2 pb-3")}
      >
        <FieldError message={isInvalid ? t("common.invalidPage") : undefined} />
        <View
          className={mergeClassNames("flex-row items-center", isNarrow ? "-mx-1 gap-2" : "gap-3")}
        >
          <View
            className={mergeClassNames(
              "w-30 rounded-lg border border-border",
              fieldAtFocus !== null && "border-foreground",
              isInvalid && "border-destructive-foreground"
            )}
          >
            <Text
              aria-hidden
              variant="caption"
              color="muted-foreground"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
              className="pointer-events-none absolute top-1.5 right-0 left-3 text-[11px] leading-[15px]"
            >
              {label}
            </Text>
            <TextInput
              label={label}
              value={shownField.text}
              onChangeText={text => onPageChange({ text, source: "typed" })}
              onFocus={() => setFieldAtFocus(pageField)}
              onBlur={() => setFieldAtFocus(null)}
              placeholder={t("mask.pagePlaceholder")}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              {...PAGE_INPUT_PROPS}
              className={mergeClassNames(
                "min-h-13.5 px-3 pt-5 pb-1 font-sans-semibold text-[18px]",
                pageField.source === "sequence" && "text-muted-foreground"
              )}
            />
          </View>
          <Button
            isInBar
            variant="primary"
            icon={noteCount > 1 && isNarrow ? undefined : Check}
            label={noteCount > 1 ? t("mask.confirmNotes", { noteCount }) : t("mask.confirm")}
            isBusy={isBusy}
            isDisabled={isInvalid}
            onPress={onConfirm}
            className="flex-1"
          />
        </View>
      </View>
    </KeyboardStickyView>
  )
}
