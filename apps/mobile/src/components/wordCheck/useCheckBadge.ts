import Languages from "lucide-react-native/icons/languages"
import SpellCheck from "lucide-react-native/icons/spell-check"
import { useTranslation } from "react-i18next"

import type { BadgeProps } from "@/components/ui/Badge"
import type { Note } from "@/lib/database/schema"
import { getBlock } from "@/lib/notes/blocks"
import { lacksUnreadableText } from "@/lib/wordCheck/flaggedWords"
import { useFlaggedWords } from "@/lib/wordCheck/queries"

/** Returns the badge for what the reader should check in the recognized text, if anything. */
export function useCheckBadge(note: Note): BadgeProps | null {
  const { t } = useTranslation()
  const count = useFlaggedWords(note.bookId).filter(word => word.noteId === note.id).length
  if (lacksUnreadableText(getBlock(note, "excerpt"))) {
    return { variant: "thought", icon: Languages, label: t("wordCheck.unreadable.badge") }
  }
  if (count === 0) return null
  return { variant: "thought", icon: SpellCheck, label: t("wordCheck.remaining", { count }) }
}
