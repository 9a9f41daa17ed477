import { type ComponentRef, type RefObject, useEffect, useRef, useState } from "react"
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from "react-native"

import type { BlockKind } from "@/lib/notes/blocks"

import { getOffsetToReveal } from "./editorLayout"
import { useEditorStore } from "./editorStore"

/** The scroll view's first children, without gaps. The page and the tags share "details". */
type Section = BlockKind | "details"

/** The padding and the border around a block's header and text. */
const SECTION_INSET_PT = 14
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
  const [heights, setHeights] = useState({ excerpt: 0, thought: 0, details: 0 })
  const focusedSection = useEditorStore(({ focusedField }) =>
    focusedField === "page" || focusedField === "tagInput" ? "details" : focusedField
  )

  useEffect(() => {
    if (!focusedSection || viewportHeight === 0) return
    const tops = {
      excerpt: 0,
      thought: heights.excerpt,
      details: heights.excerpt + heights.thought,
    }
    const section = { top: tops[focusedSection], height: heights[focusedSection] }
    const y = getOffsetToReveal(section, { top: offsetRef.current, height: viewportHeight })
    if (y !== offsetRef.current) scrollViewRef.current?.scrollTo({ y, animated: false })
  }, [focusedSection, heights, viewportHeight, scrollViewRef])

  function measureSection(section: Section, event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout
    setHeights(previousHeights => ({ ...previousHeights, [section]: height }))
  }

  const fittingHeight = Math.max(viewportHeight - SECTION_INSET_PT, MIN_FIELD_HEIGHT_PT)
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
