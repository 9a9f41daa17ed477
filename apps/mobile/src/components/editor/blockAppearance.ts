import type { LucideIcon } from "lucide-react-native"
import PenLine from "lucide-react-native/icons/pen-line"
import Quote from "lucide-react-native/icons/quote"

import type { ButtonVariant } from "@/components/ui/Button"
import type { TextColor, TextVariant } from "@/components/ui/Text"
import type { BlockKind } from "@/lib/notes/blocks"

interface BlockAppearance {
  icon: LucideIcon
  color: TextColor
  textVariant: TextVariant
  buttonVariant: ButtonVariant
  surfaceClassName: string
  focusClassName: string
}

/**
 * The author's words are yellow and set in the serif; the reader's are blue and in the sans. A dark
 * yellow is brown, so the dark theme has a neutral excerpt surface, and a rule in each block's color.
 */
export const BLOCK_APPEARANCES: Record<BlockKind, BlockAppearance> = {
  excerpt: {
    icon: Quote,
    color: "excerpt-foreground",
    textVariant: "excerpt",
    buttonVariant: "primary",
    surfaceClassName:
      "border-excerpt-surface bg-excerpt-surface dark:rounded-l-sm dark:border-l-[3px] dark:border-l-excerpt",
    focusClassName: "border-excerpt-shadow",
  },
  thought: {
    icon: PenLine,
    color: "thought-foreground",
    textVariant: "body",
    buttonVariant: "thought",
    surfaceClassName:
      "border-thought-surface bg-thought-surface dark:rounded-l-sm dark:border-l-[3px] dark:border-l-thought-foreground",
    focusClassName: "border-thought",
  },
}
