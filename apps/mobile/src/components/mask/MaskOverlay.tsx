import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated"
import { Path, type PathProps } from "react-native-svg"

import { type Brush, formatPolyline } from "@/lib/mask/brush"
import type { MaskedPhoto } from "@/lib/mask/maskDraft"
import { getLineOutlines } from "@/lib/mask/passageOutline"
import { groupPassages, isPassageSelected, type Passage } from "@/lib/mask/passages"
import { useColor } from "@/lib/theme/colors"
import type { Point, Size } from "@/lib/zoom/zoomTransform"

import { EditPaths, getBrushProps, ImageSvg, type ToolColors } from "./MaskShapes"

const AnimatedPath = Animated.createAnimatedComponent(Path)

/**
 * Multiplying keeps the print black under yellow, and makes white invisible. Android 9 and older
 * ignore the blend mode; the white background then lightens erased and untouched areas alike.
 */
const LAYER_STYLE: ViewStyle = { mixBlendMode: "multiply", backgroundColor: "white", opacity: 0.5 }
const OUTLINE_WIDTH_PT = 1
const DASH_LENGTH_PT = 4
/** Lies outside the image. On iOS an empty path would give its native view an infinite frame. */
const HIDDEN_POINTS = [{ x: -1, y: -1 }]

interface PassagePathProps extends PathProps {
  passages: Passage[]
  imageSize: Size
}

function PassagePath({ passages, imageSize, ...pathProps }: PassagePathProps): ReactNode {
  if (passages.length === 0) return null
  const outlines = passages.flatMap(passage => getLineOutlines(passage.boxes, imageSize))
  const polygons = outlines.map(outline => `M${outline.map(({ x, y }) => `${x} ${y}`).join(" ")}Z`)
  return <Path d={polygons.join("")} strokeLinejoin="round" {...pathProps} />
}

interface MaskOverlayProps {
  mask: MaskedPhoto
  displaySize: Size
  brush: Brush
  livePoints: SharedValue<Point[]>
}

/** Shows the mask as highlighter ink on the photo beneath it. */
export function MaskOverlay({ mask, displaySize, brush, livePoints }: MaskOverlayProps): ReactNode {
  const { photo, boxes, selection } = mask
  const colors: ToolColors = { paint: useColor("excerpt"), erase: "white" }
  const outlineColor = useColor("excerpt-label")
  const pixelsPerPoint = photo.width / displaySize.width
  const outlineWidth = OUTLINE_WIDTH_PT * pixelsPerPoint
  const passages = groupPassages(boxes)
  const selectedPassages = passages.filter(passage => isPassageSelected(passage, selection))
  const liveStrokeProps = useAnimatedProps(() => {
    const points = livePoints.get()
    return { d: formatPolyline(points.length > 0 ? points : HIDDEN_POINTS, photo) }
  })

  return (
    <View
      aria-hidden
      needsOffscreenAlphaCompositing
      className="pointer-events-none absolute inset-0"
      style={LAYER_STYLE}
    >
      <ImageSvg imageSize={photo}>
        {/* The fill covers the inner half of the outline, which would cross the letters. */}
        <PassagePath
          passages={selectedPassages}
          imageSize={photo}
          fill="none"
          stroke={outlineColor}
          strokeWidth={2 * outlineWidth}
        />
        <PassagePath passages={selectedPassages} imageSize={photo} fill={colors.paint} />
        <EditPaths edits={selection.strokes} imageSize={photo} colors={colors} />
        <PassagePath
          passages={passages.filter(passage => !isPassageSelected(passage, selection))}
          imageSize={photo}
          fill="none"
          stroke={outlineColor}
          strokeWidth={outlineWidth}
          strokeDasharray={DASH_LENGTH_PT * pixelsPerPoint}
        />
      </ImageSvg>
      {/* A change redraws the whole of an Svg, so the live stroke has its own. */}
      <ImageSvg imageSize={photo}>
        <AnimatedPath animatedProps={liveStrokeProps} {...getBrushProps(brush, photo, colors)} />
      </ImageSvg>
    </View>
  )
}
