import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import Svg, { Path, type PathProps } from "react-native-svg"

import type { Stroke } from "@/lib/database/schema"
import { type Brush, formatPolyline, scaleBrushWidth } from "@/lib/mask/brush"
import type { Size } from "@/lib/zoom/zoomTransform"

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

interface StrokePathsProps {
  strokes: Stroke[]
  imageSize: Size
  colors: ToolColors
}

export function StrokePaths({ strokes, imageSize, colors }: StrokePathsProps): ReactNode {
  return strokes.map((stroke, strokeIndex) => (
    <Path
      key={strokeIndex}
      d={formatPolyline(stroke.points, imageSize)}
      {...getBrushProps(stroke, imageSize, colors)}
    />
  ))
}
