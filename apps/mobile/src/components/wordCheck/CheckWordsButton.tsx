import { useNavigation } from "@react-navigation/native"
import SpellCheck from "lucide-react-native/icons/spell-check"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { useFlaggedWords } from "@/lib/wordCheck/queries"

interface CheckWordsButtonProps {
  bookId: string
  isDisabled: boolean
}

/** Renders nothing for a book without flagged words. */
export function CheckWordsButton({ bookId, isDisabled }: CheckWordsButtonProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const count = useFlaggedWords(bookId).length
  if (count === 0) return null
  return (
    <Button
      variant="attention"
      size="small"
      icon={SpellCheck}
      label={t("wordCheck.action", { count })}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate("WordCheck", { bookId })}
      className="mt-2 max-w-full grow"
    />
  )
}
