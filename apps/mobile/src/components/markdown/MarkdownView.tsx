import { type ReactNode, useMemo } from "react"
import { View } from "react-native"

import { Text, type TextProps } from "@/components/ui/Text"
import { type MarkdownNode, parseMarkdown } from "@/lib/markdown/parseMarkdown"
import { MONOSPACE_FONT_FAMILY } from "@/lib/theme/fonts"

import { MarkdownInline } from "./MarkdownInline"

const EXCERPT_TEXT_PROPS: TextProps = { variant: "excerpt" }
const THOUGHT_TEXT_PROPS: TextProps = { variant: "body", color: "thought-foreground" }

const CONTAINER_CLASSES_BY_TYPE: Record<string, string | undefined> = {
  blockquote: "gap-3 border-l-[3px] border-border pl-3",
  bullet_list: "gap-1",
  ordered_list: "gap-1",
  hr: "my-1 h-px bg-border",
  thead: "bg-muted",
  tr: "flex-row border-b border-border",
  th: "flex-1 p-1",
  td: "flex-1 p-1",
}
const EXCERPT_CLASSES = "gap-3 rounded-r-sm border-l-[3px] border-excerpt bg-excerpt-surface p-3"

interface MarkdownBlockProps {
  node: MarkdownNode
  isExcerpt: boolean
  isSelectable: boolean
}

function MarkdownBlock({ node, isExcerpt, isSelectable }: MarkdownBlockProps): ReactNode {
  const textProps = isExcerpt ? EXCERPT_TEXT_PROPS : THOUGHT_TEXT_PROPS
  const children = node.children.map((child, childIndex) => (
    <MarkdownBlock
      key={childIndex}
      node={child}
      isExcerpt={isExcerpt}
      isSelectable={isSelectable}
    />
  ))

  switch (node.type) {
    case "heading":
      return (
        <Text role="heading" variant="heading">
          <MarkdownInline nodes={node.children} />
        </Text>
      )
    case "inline":
      return (
        <Text selectable={isSelectable} {...textProps}>
          <MarkdownInline nodes={node.children} />
        </Text>
      )
    case "fence":
    case "code_block":
      return (
        <View className="rounded-sm bg-muted p-3">
          <Text
            selectable={isSelectable}
            variant="caption"
            style={{ fontFamily: MONOSPACE_FONT_FAMILY }}
          >
            {node.text.trimEnd()}
          </Text>
        </View>
      )
    case "list_item":
      return (
        <View className="flex-row gap-2">
          <Text {...textProps} className="min-w-4 text-right">
            {node.text === "" ? "•" : `${node.text}.`}
          </Text>
          <View className="flex-1 gap-1">{children}</View>
        </View>
      )
    default: {
      const isExcerptQuote = isExcerpt && node.type === "blockquote"
      const className = isExcerptQuote ? EXCERPT_CLASSES : CONTAINER_CLASSES_BY_TYPE[node.type]
      return <View className={className}>{children}</View>
    }
  }
}

interface MarkdownViewProps {
  markdown: string
  /** False inside a control, whose presses selectable text would take. */
  isSelectable?: boolean
}

/** Renders formatted notes. A quote directly under a heading is an excerpt. */
export function MarkdownView({ markdown, isSelectable = true }: MarkdownViewProps): ReactNode {
  const blocks = useMemo(() => parseMarkdown(markdown), [markdown])
  return (
    <View className="gap-3">
      {blocks.map((block, blockIndex) => (
        <MarkdownBlock
          key={blockIndex}
          node={block}
          isSelectable={isSelectable}
          isExcerpt={block.type === "blockquote" && blocks[blockIndex - 1]?.type === "heading"}
        />
      ))}
    </View>
  )
}
