import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import Svg, { Path, type PathProps } from "react-native-svg"

import type { MaskEdit } from "@/lib/database/schema"
import { type Brush, formatPolyline, scaleBrushWidth } from "@/lib/mask/brush"
import type { ResolvedMask } from "@/lib/mask/resolveMask"
import type { NormalizedRect, Point, Size } from "@/lib/zoom/zoomTransform"

/** Erasing paints the background color: an SVG mask is computed pixel by pixel on every frame. */
export type ToolColors = Record<Brush["tool"], string>

export function getBrushProps(brush: Brush, imageSize: Size, colors: ToolColors): PathProps {
  return {
    fill: "none",
    stroke: colors[brush.tool],
    strokeWidth: scaleBrushWidth(brush, imageSize),
    strokeLinecap: "round",
    strokeLinejoin: "round",
  }
}

interface ImageSvgProps {
  imageSize: Size
  children: ReactNode
}

/** Fills its parent. The children's unit is one image pixel. */
export function ImageSvg({ imageSize, children }: ImageSvgProps): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${imageSize.width} ${imageSize.height}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  )
}

function formatBoxes(boxes: NormalizedRect[], { width, height }: Size): string {
  const rectangles = boxes.map(
    ({ x, y, w, h }) => `M${x * width} ${y * height}h${w * width}v${h * height}h${-w * width}Z`
  )
  return rectangles.join("")
}

interface EditPathsProps {
  edits: MaskEdit[]
  imageSize: Size
  colors: ToolColors
}

function EditPaths({ edits, imageSize, colors }: EditPathsProps): ReactNode {
  return edits.map((edit, editIndex) =>
    "boxes" in edit ? (
      <Path key={editIndex} d={formatBoxes(edit.boxes, imageSize)} fill={colors[edit.tool]} />
    ) : (
      <Path
        key={editIndex}
        d={formatPolyline(edit.points, imageSize)}
        {...getBrushProps(edit, imageSize, colors)}
      />
    )
  )
}

interface OutlinePathProps extends PathProps {
  outlines: Point[][]
}

export function OutlinePath({ outlines, ...pathProps }: OutlinePathProps): ReactNode {
  if (outlines.length === 0) return null
  const polygons = outlines.map(
    outline => `M${outline.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(" ")}Z`
  )
  return <Path d={polygons.join("")} strokeLinejoin="round" {...pathProps} />
}

interface SelectionShapesProps {
  mask: ResolvedMask
  colors: ToolColors
}

/** The selected area, for both the screen and the mask PNG. */
export function SelectionShapes({ mask, colors }: SelectionShapesProps): ReactNode {
  const { photo, knownText, passages, unresolvedEdits } = mask
  return (
    <>
      {knownText && (
        <OutlinePath outlines={passages.flatMap(passage => passage.outlines)} fill={colors.paint} />
      )}
      <EditPaths edits={unresolvedEdits} imageSize={photo} colors={colors} />
    </>
  )
}
