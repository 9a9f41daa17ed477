import { type ComponentRef, Fragment, type ReactNode, type Ref } from "react"
import { type LayoutChangeEvent, PixelRatio, View } from "react-native"

import { BookCover } from "@/components/books/BookCover"
import { Text, type TextVariant } from "@/components/ui/Text"
import type { Cover } from "@/lib/books/cover"
import { PHOTO_COVER_COLORS, PRESET_COVERS } from "@/lib/books/presetCovers"
import {
  CARD_PADDING,
  CARD_WIDTH,
  type CardLayout,
  type CardText,
  IMAGE_WIDTH_PX,
} from "@/lib/sharing/cardLayout"
import { getCitationParts, getThoughtLabel } from "@/lib/sharing/citation"
import type { Passage } from "@/lib/sharing/passage"

import { CardBackground, PATTERN_SIZE } from "./CardBackground"

// In card units.
const TITLE_TYPE = { fontSize: 14, lineHeight: 20 }
const DETAIL_TYPE = { fontSize: 12, lineHeight: 18 }
const LABEL_TYPE = { fontSize: 11, lineHeight: 16 }
const RULE_WIDTH = 24
const THOUGHT_INDENT = 12
const THUMBNAIL_WIDTH = 46

/**
 * In points. The card covers as many screen pixels as its image has, because Android enlarges a
 * smaller capture and blurs the text.
 */
export function getCardWidth(): number {
  return IMAGE_WIDTH_PX / PixelRatio.get()
}

function toPoints(cardUnits: number): number {
  return (cardUnits * getCardWidth()) / CARD_WIDTH
}

interface CardParagraphProps extends Pick<CardText, "fontSize" | "lineHeight"> {
  variant: TextVariant
  color: string
  children: string
}

/** The image is for somebody else, so it ignores the reader's text size. */
function CardParagraph({ fontSize, lineHeight, color, ...props }: CardParagraphProps): ReactNode {
  const style = { color, fontSize: toPoints(fontSize), lineHeight: toPoints(lineHeight) }
  return <Text allowFontScaling={false} style={style} {...props} />
}

function Excerpt({ text, color }: { text: CardText; color: string }): ReactNode {
  const { paragraphs, ...type } = text
  const ruleStyle = { width: toPoints(RULE_WIDTH), height: toPoints(1), backgroundColor: color }
  return (
    <View style={{ gap: toPoints(type.lineHeight / 2) }}>
      {paragraphs.map((paragraph, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="opacity-50" style={ruleStyle} />}
          <CardParagraph variant="excerpt" color={color} {...type}>
            {paragraph}
          </CardParagraph>
        </Fragment>
      ))}
    </View>
  )
}

function Thought({ text, color }: { text: CardText; color: string }): ReactNode {
  const { paragraphs, ...type } = text
  const thought = paragraphs.join("\n\n")
  return (
    <View className="flex-row" style={{ marginTop: toPoints(22), gap: toPoints(THOUGHT_INDENT) }}>
      <View className="opacity-50" style={{ width: toPoints(2), backgroundColor: color }} />
      <View className="flex-1">
        <CardParagraph variant="captionStrong" color={color} {...LABEL_TYPE}>
          {getThoughtLabel(thought)}
        </CardParagraph>
        <CardParagraph variant="body" color={color} {...type}>
          {thought}
        </CardParagraph>
      </View>
    </View>
  )
}

function Citation({ passage, color }: { passage: Passage; color: string }): ReactNode {
  const { title, author, page } = getCitationParts(passage)
  const details = [author, page].filter(Boolean).join("\n")
  return (
    <View className="flex-1">
      <CardParagraph variant="captionStrong" color={color} {...TITLE_TYPE}>
        {title}
      </CardParagraph>
      {details !== "" && (
        <CardParagraph variant="caption" color={color} {...DETAIL_TYPE}>
          {details}
        </CardParagraph>
      )}
    </View>
  )
}

interface PassageCardProps {
  ref: Ref<ComponentRef<typeof View>>
  passage: Passage
  layout: CardLayout
  cover: Cover
  onLayout: (event: LayoutChangeEvent) => void
}

/** The view that becomes the shared image. It is square, or as high as its text needs. */
export function PassageCard({
  ref,
  passage,
  layout,
  cover,
  onLayout,
}: PassageCardProps): ReactNode {
  const preset = cover.kind === "preset" ? PRESET_COVERS[cover.presetCoverId - 1] : null
  const { backgroundColor, titleColor: color } = preset ?? PHOTO_COVER_COLORS
  const width = getCardWidth()
  const padding = toPoints(CARD_PADDING)
  const footerStyle = {
    minHeight: toPoints(PATTERN_SIZE.height),
    padding,
    paddingTop: toPoints(22),
    paddingRight: preset ? toPoints(PATTERN_SIZE.width + 8) : padding,
    gap: toPoints(16),
  }
  return (
    <View
      ref={ref}
      collapsable={false}
      testID="passage-card"
      onLayout={onLayout}
      className="justify-between overflow-hidden"
      style={{ width, minHeight: width, backgroundColor }}
    >
      <CardBackground cover={cover} pointsPerUnit={toPoints(1)} />
      <View style={{ padding, paddingBottom: toPoints(4) }}>
        <Excerpt text={layout.excerpt} color={color} />
        {layout.thought && <Thought text={layout.thought} color={color} />}
      </View>
      <View className="flex-row items-end" style={footerStyle}>
        <Citation passage={passage} color={color} />
        {!preset && <BookCover cover={cover} width={toPoints(THUMBNAIL_WIDTH)} />}
      </View>
    </View>
  )
}
