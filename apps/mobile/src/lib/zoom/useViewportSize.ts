import { useState } from "react"
import type { LayoutChangeEvent } from "react-native"

import type { Size } from "./zoomTransform"

interface ViewportMeasurement {
  /** In points. Null until the view has been laid out with an area. */
  viewportSize: Size | null
  /** Belongs in the view's `onLayout`. */
  measureViewport: (event: LayoutChangeEvent) => void
}

export function useViewportSize(): ViewportMeasurement {
  const [viewportSize, setViewportSize] = useState<Size | null>(null)

  function measureViewport({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout
    if (width > 0 && height > 0) setViewportSize({ width, height })
  }

  return { viewportSize, measureViewport }
}
