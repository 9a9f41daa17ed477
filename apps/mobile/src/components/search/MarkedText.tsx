import type { ReactNode } from "react"
import { Text as NativeText } from "react-native"

import { useFontScale } from "@/components/ui/useFontScale"
import { createSnippet } from "@/lib/search/snippet"

/** Goes inside a `Text`, whose font the matches inherit. */
export function MarkedText({ text, terms }: { text: string; terms: string[] }): ReactNode {
  const fontScale = useFontScale()
  return createSnippet(text, terms, fontScale).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} testID="search-match" className="bg-excerpt text-excerpt-label">
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    )
  )
}
