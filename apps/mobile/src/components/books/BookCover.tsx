import { Image } from "expo-image"
import { type ReactNode, useMemo } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Path, Rect } from "react-native-svg"

import { StoredImage } from "@/components/ui/StoredImage"
import { Text } from "@/components/ui/Text"
import type { Cover } from "@/lib/books/cover"
import { getCoverTitleLayout, TITLE_BOX } from "@/lib/books/coverTitle"
import {
  COVER_SHADOW,
  COVER_VIEW_BOX,
  getPatternPaint,
  PRESET_COVERS,
  SPINE_COLORS,
} from "@/lib/books/presetCovers"
import { getSemiboldFallback } from "@/lib/theme/fonts"

const HEIGHT_RATIO = COVER_VIEW_BOX.height / COVER_VIEW_BOX.width
const RADIUS_RATIO = 0.06
/** On a narrower cover the title would be illegible. */
const MIN_TITLED_WIDTH_PT = 64

interface CoverTitleProps {
  title: string
  color: string
  width: number
}

function CoverTitle({ title, color, width }: CoverTitleProps): ReactNode {
  const { lines, ...size } = useMemo(() => getCoverTitleLayout(title, width), [title, width])
  const style = { color, ...size, ...getSemiboldFallback(title) }
  return (
    <View
      className="absolute"
      style={{
        left: TITLE_BOX.left * width,
        top: TITLE_BOX.top * width,
        width: TITLE_BOX.width * width,
      }}
    >
      {lines.map((line, index) => (
        <Text key={index} variant="title" allowFontScaling={false} numberOfLines={1} style={style}>
          {line}
        </Text>
      ))}
    </View>
  )
}

interface PresetArtworkProps {
  presetCoverId: number
  title: string
  width: number
}

function PresetArtwork({ presetCoverId, title, width }: PresetArtworkProps): ReactNode {
  const preset = PRESET_COVERS[presetCoverId - 1]
  const { backgroundColor, titleColor, path } = preset
  return (
    <>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COVER_VIEW_BOX.width} ${COVER_VIEW_BOX.height}`}
        preserveAspectRatio="none"
      >
        <Rect {...COVER_VIEW_BOX} fill={backgroundColor} />
        <Path d={path} {...getPatternPaint(preset)} />
        <Rect width={7} height={COVER_VIEW_BOX.height} fill={SPINE_COLORS.shade} />
        <Rect x={2} width={3} height={COVER_VIEW_BOX.height} fill={SPINE_COLORS.highlight} />
      </Svg>
      {width >= MIN_TITLED_WIDTH_PT && (
        <CoverTitle title={title} color={titleColor} width={width} />
      )}
    </>
  )
}

interface BookCoverProps {
  cover: Cover
  width: number
  /** Set on a preset cover. */
  title?: string
}

/** Decorative: the text beside it names the book. */
export function BookCover({ cover, width, title = "" }: BookCoverProps): ReactNode {
  const borderRadius = width * RADIUS_RATIO
  return (
    <View
      aria-hidden
      testID={cover.kind === "preset" ? `preset-cover-${cover.presetCoverId}` : "custom-cover"}
      className="overflow-hidden"
      style={{
        width,
        height: width * HEIGHT_RATIO,
        borderRadius,
        boxShadow: COVER_SHADOW,
      }}
    >
      {cover.kind === "preset" && (
        <PresetArtwork presetCoverId={cover.presetCoverId} title={title} width={width} />
      )}
      {cover.kind === "stored" && <StoredImage path={cover.path} />}
      {cover.kind === "temporary" && (
        <Image
          source={{ uri: cover.uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {/* Separates a black or white cover from the background. */}
      <View
        className="absolute inset-0 border border-foreground opacity-10 dark:opacity-25"
        style={{ borderRadius }}
      />
    </View>
  )
}
