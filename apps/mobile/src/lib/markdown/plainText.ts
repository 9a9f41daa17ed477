import { normalizeText } from "./normalizeText"
import { type MarkdownNode, parseMarkdown } from "./parseMarkdown"

/** What joins the children of a node. Those of any other type are inline. */
const SEPARATOR_BY_TYPE: Record<string, string | undefined> = {
  root: "\n\n",
  blockquote: "\n\n",
  bullet_list: "\n",
  ordered_list: "\n",
  list_item: "\n",
  table: "\n",
  tbody: "\n",
  tr: " · ",
}

function formatNode({ type, text, children }: MarkdownNode): string {
  if (type === "softbreak" || type === "hardbreak") return "\n"
  if (children.length === 0) return type === "list_item" ? "" : text

  const separator = SEPARATOR_BY_TYPE[type]
  const parts = children.map(formatNode)
  if (separator === undefined) return parts.join("")

  const content = parts.map(normalizeText).filter(Boolean).join(separator)
  if (type !== "list_item") return content
  return `${text === "" ? "•" : `${text}.`} ${content}`
}

/** Returns the text that `markdown` displays, without its syntax and its comments. */
export function convertToPlainText(markdown: string): string {
  return formatNode({ type: "root", text: "", children: parseMarkdown(markdown) })
}
