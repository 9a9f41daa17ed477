import { type ComponentRef, type RefObject, useEffect, useRef, useState } from "react"
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from "react-native"

import type { BlockKind } from "@/lib/notes/blocks"

import { FIELD_MARGIN_PT, getOffsetToReveal, type VerticalRange } from "./editorLayout"
import { useEditorStore } from "./editorStore"

/** A direct child of the scroll view. The page and the tags share "details". */
type Section = BlockKind | "details"

/** A block's header and two lines of text. */
const MIN_FIELD_HEIGHT_PT = 112

export interface FocusScroll {
  scrollViewProps: Pick<ScrollViewProps, "onLayout" | "onScroll" | "scrollEventThrottle">
  /** Belongs in each section's `onLayout`. */
  measureSection: (section: Section, event: LayoutChangeEvent) => void
  /** The height that fits the scroll view, or undefined before its first layout. */
  maxFieldHeight: number | undefined
}

/**
 * Keeps the whole section of the focused field in view while the keyboard opens and the text grows.
 * KeyboardAwareScrollView follows only the caret, so it would scroll a block's Save out of view.
 */
export function useFocusScroll(
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>
): FocusScroll {
  const offsetRef = useRef(0)
  const [viewportHeight, setViewportHeight] = useState(0)
  const [ranges, setRanges] = useState<Partial<Record<Section, VerticalRange>>>({})
  const focusedSection = useEditorStore(({ focusedField }) =>
    focusedField === "page" || focusedField === "tagInput" ? "details" : focusedField
  )
  const focusedRange = focusedSection && ranges[focusedSection]

  useEffect(() => {
    if (!focusedRange || viewportHeight === 0) return
    const y = getOffsetToReveal(focusedRange, { top: offsetRef.current, height: viewportHeight })
    if (y !== offsetRef.current) scrollViewRef.current?.scrollTo({ y, animated: false })
  }, [focusedRange, viewportHeight, scrollViewRef])

  function measureSection(section: Section, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    const range = { top: layout.y, height: layout.height }
    setRanges(previousRanges => ({ ...previousRanges, [section]: range }))
  }

  const fittingHeight = Math.max(viewportHeight - 2 * FIELD_MARGIN_PT, MIN_FIELD_HEIGHT_PT)
  return {
    scrollViewProps: {
      onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
      onScroll: event => {
        offsetRef.current = event.nativeEvent.contentOffset.y
      },
      scrollEventThrottle: 16,
    },
    measureSection,
    maxFieldHeight: viewportHeight > 0 ? fittingHeight : undefined,
  }
}
