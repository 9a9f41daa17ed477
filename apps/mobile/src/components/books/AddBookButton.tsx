import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"

/** On a narrower screen the label does not fit beside the shelf's title and Sort. */
const MIN_LABELED_WIDTH_PT = 375

export function AddBookButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const props = { icon: Plus, label: t("books.addBook"), onPress }
  return width / fontScale < MIN_LABELED_WIDTH_PT ? (
    <IconButton {...props} className="rounded-xl bg-muted" />
  ) : (
    <Button {...props} size="small" />
  )
}
