import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated"
import { Path, Rect, type RectProps } from "react-native-svg"

import { type Brush, formatPolyline } from "@/lib/mask/brush"
import { getLineOutlines } from "@/lib/mask/passageOutline"
import type { ResolvedMask } from "@/lib/mask/resolveMask"
import { useColor } from "@/lib/theme/colors"
import type { NormalizedRect, Point, Size, ZoomTransform } from "@/lib/zoom/zoomTransform"

import {
  getBrushProps,
  ImageSvg,
  OutlinePath,
  SelectionShapes,
  type ToolColors,
} from "./MaskShapes"
import { OutlineNumber } from "./PassageNumber"

const AnimatedPath = Animated.createAnimatedComponent(Path)

/**
 * Multiplying keeps the print black under yellow, and makes white invisible. Android 9 and older
 * ignore the blend mode; the opacity then keeps the print legible.
 */
const INK_LAYER_STYLE: ViewStyle = { mixBlendMode: "multiply", opacity: 0.4 }
const OUTLINE_WIDTH_PT = 1
const DASH_LENGTH_PT = 3
const REMARK_PADDING_PT = 3
/** Lies outside the image. On iOS an empty path would give its native view an infinite frame. */
const HIDDEN_POINTS = [{ x: -1, y: -1 }]

interface MaskOverlayProps {
  mask: ResolvedMask
  remarks: NormalizedRect[]
  displaySize: Size
  brush: Brush
  livePoints: SharedValue<Point[]>
  transform: SharedValue<ZoomTransform>
}

interface RemarkRectsProps extends RectProps {
  remarks: NormalizedRect[]
  imageSize: Size
  pixelsPerPoint: number
}

function RemarkRects({
  remarks,
  imageSize,
  pixelsPerPoint,
  ...rectProps
}: RemarkRectsProps): ReactNode {
  const padding = REMARK_PADDING_PT * pixelsPerPoint
  return remarks.map(({ x, y, w, h }, remarkIndex) => (
    <Rect
      key={remarkIndex}
      x={x * imageSize.width - padding}
      y={y * imageSize.height - padding}
      width={w * imageSize.width + 2 * padding}
      height={h * imageSize.height + 2 * padding}
      rx={padding}
      {...rectProps}
    />
  ))
}

/** Tints the selection, and dims the rest of the page once there is one. */
function InkLayer({ mask, remarks, displaySize, brush, livePoints }: MaskOverlayProps): ReactNode {
  const { photo, passages, unresolvedEdits } = mask
  const dimColor = useColor("background")
  const isDimmed = passages.length > 0 || unresolvedEdits.length > 0
  const colors: ToolColors = { paint: useColor("excerpt"), erase: isDimmed ? dimColor : "white" }
  const liveStrokeProps = useAnimatedProps(() => {
    const points = livePoints.get()
    return { d: formatPolyline(points.length > 0 ? points : HIDDEN_POINTS, photo) }
  })

  return (
    <View
      aria-hidden
      needsOffscreenAlphaCompositing
      className="pointer-events-none absolute inset-0"
      style={[INK_LAYER_STYLE, { backgroundColor: colors.erase }]}
    >
      <ImageSvg imageSize={photo}>
        <RemarkRects
          remarks={remarks}
          imageSize={photo}
          pixelsPerPoint={photo.width / displaySize.width}
          fill="white"
        />
        <SelectionShapes mask={mask} colors={colors} />
      </ImageSvg>
      {/* A change redraws the whole of an Svg, so the live stroke has its own. */}
      <ImageSvg imageSize={photo}>
        <AnimatedPath animatedProps={liveStrokeProps} {...getBrushProps(brush, photo, colors)} />
      </ImageSvg>
    </View>
  )
}

/** Outlines the remarks and the numbered passages. A detected passage that is left out is dashed. */
function OutlineLayer({ mask, remarks, displaySize, transform }: MaskOverlayProps): ReactNode {
  const { photo, passages, targets } = mask
  const passageColor = useColor("excerpt-label")
  const remarkColor = useColor("thought")
  const pixelsPerPoint = photo.width / displaySize.width
  const lineProps = { fill: "none", strokeWidth: OUTLINE_WIDTH_PT * pixelsPerPoint }
  const unselectedOutlines = targets
    .filter(target => target.kind === "passage" && !target.isSelected)
    .flatMap(target => getLineOutlines(target.boxes, photo))

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <ImageSvg imageSize={photo}>
        <RemarkRects
          remarks={remarks}
          imageSize={photo}
          pixelsPerPoint={pixelsPerPoint}
          stroke={remarkColor}
          {...lineProps}
        />
        <OutlinePath
          outlines={unselectedOutlines}
          stroke={passageColor}
          strokeOpacity={0.6}
          strokeDasharray={DASH_LENGTH_PT * pixelsPerPoint}
          {...lineProps}
        />
        <OutlinePath
          outlines={passages.flatMap(passage => passage.outlines)}
          stroke={passageColor}
          {...lineProps}
        />
      </ImageSvg>
      {passages.map(({ outlines }, index) => (
        <OutlineNumber
          key={index}
          index={index}
          outline={outlines[0]}
          pixelsPerPoint={pixelsPerPoint}
          transform={transform}
        />
      ))}
    </View>
  )
}

/** Shows the mask on the photo beneath it. */
export function MaskOverlay(props: MaskOverlayProps): ReactNode {
  return (
    <>
      <InkLayer {...props} />
      <OutlineLayer {...props} />
    </>
  )
}
