import { Fragment, type ReactNode } from "react"
import { Text as NativeText, type TextStyle } from "react-native"

import type { MarkdownNode } from "@/lib/markdown/parseMarkdown"
import { getSemiboldFallback, MONOSPACE_FONT_FAMILY } from "@/lib/theme/fonts"

const CLASSES_BY_TYPE: Record<string, string | undefined> = {
  strong: "font-sans-semibold",
  em: "font-sans-italic",
  s: "line-through",
  link: "underline",
  wikilink: "underline",
  highlight: "bg-excerpt-surface text-excerpt-foreground",
  tag: "bg-muted font-sans-semibold text-[14px] text-foreground",
  code_inline: "bg-muted text-[14px] text-foreground",
}

function getFontStyle({ type, text, children }: MarkdownNode): TextStyle | undefined {
  if (type === "code_inline") return { fontFamily: MONOSPACE_FONT_FAMILY }
  if (!CLASSES_BY_TYPE[type]?.includes("-semibold")) return undefined
  return getSemiboldFallback(text + children.map(child => child.text).join(""))
}

function renderNode(node: MarkdownNode): ReactNode {
  const { type, text, children } = node
  // Obsidian shows every line end as a line break.
  if (type === "softbreak" || type === "hardbreak") return "\n"

  const content = children.length > 0 ? <MarkdownInline nodes={children} /> : text
  const className = CLASSES_BY_TYPE[type]
  if (!className) return content
  return (
    <NativeText className={className} style={getFontStyle(node)}>
      {content}
    </NativeText>
  )
}

/** Belongs inside a `Text`, whose font and color it inherits. An image shows its description. */
export function MarkdownInline({ nodes }: { nodes: MarkdownNode[] }): ReactNode {
  return nodes.map((node, nodeIndex) => <Fragment key={nodeIndex}>{renderNode(node)}</Fragment>)
}
