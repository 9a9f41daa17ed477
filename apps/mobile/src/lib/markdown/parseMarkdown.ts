import MarkdownIt, { type StateInline, type Token } from "markdown-it"

export interface MarkdownNode {
  /** A markdown-it token type without "_open", or a key of `OBSIDIAN_PATTERNS`. */
  type: string
  /** The text of a node without children, or the number of an ordered list's item. */
  text: string
  children: MarkdownNode[]
}

/** Obsidian's inline syntax. Each pattern captures the text that Obsidian displays. */
const OBSIDIAN_PATTERNS = {
  wikilink: /\[\[(?:[^[\]|\n]+\|)?([^[\]\n]+)\]\]/y,
  highlight: /==(\S.*?)==/y,
  tag: /(?<!\S)(#\d*[^\s\d!-,.:-@[-^`{-~][^\s!-,.:-@[-^`{-~]*)/y,
  comment: /%%[^]*?%%|<!--[^]*?-->/y,
}

function parseObsidianSyntax(state: StateInline, isSilent: boolean): boolean {
  for (const [type, pattern] of Object.entries(OBSIDIAN_PATTERNS)) {
    pattern.lastIndex = state.pos
    const match = pattern.exec(state.src)
    if (!match || pattern.lastIndex > state.posMax) continue
    if (!isSilent) state.push(type, "", 0).content = match[1] ?? ""
    state.pos = pattern.lastIndex
    return true
  }
  return false
}

const parser = new MarkdownIt()
parser.inline.ruler.before("link", "obsidian", parseObsidianSyntax)

function buildTree(tokens: Token[]): MarkdownNode[] {
  const root: MarkdownNode = { type: "root", text: "", children: [] }
  const openNodes = [root]
  for (const token of tokens) {
    if (token.nesting === -1) {
      openNodes.pop()
      continue
    }
    const node = {
      type: token.type.replace(/_open$/, ""),
      text: token.type === "list_item_open" ? token.info : token.content,
      children: buildTree(token.children ?? []),
    }
    openNodes[openNodes.length - 1].children.push(node)
    if (token.nesting === 1) openNodes.push(node)
  }
  return root.children
}

/** Returns the top-level blocks of `markdown`. HTML other than comments remains text. */
export function parseMarkdown(markdown: string): MarkdownNode[] {
  return buildTree(parser.parse(markdown, {}))
}
