// Estimates sizes, so that lists, sheets and the mask canvas render. It is not a flexbox layout:
// a view is as wide as its parent, a flexible view is as high too, and every position is 0.
import type { Size, View } from "../protocol"

const TEXT_HEIGHT_PT = 20

interface UnmeasuredView extends Pick<View, "tag" | "name" | "props"> {
  children: UnmeasuredView[]
}

function resolveLength(length: unknown, parentLength: number): number | undefined {
  if (typeof length === "number") return length
  if (typeof length !== "string" || !length.endsWith("%")) return undefined
  return (parseFloat(length) / 100) * parentLength
}

function isFlexible(
  { flex, flexGrow, position, inset, top, bottom }: View["props"],
  isInRow: boolean
): boolean {
  if (position === "absolute") return inset != null || (top != null && bottom != null)
  // In a row, flex sets the width. A list cell as high as its list would grow without end.
  return !isInRow && (Number(flex) > 0 || Number(flexGrow) > 0)
}

function getContentHeight({ name, props }: UnmeasuredView, children: View[]): number {
  if (name === "RCTText") return TEXT_HEIGHT_PT
  const heights = children
    .filter(child => child.props.position !== "absolute")
    .map(child => child.height)
  if (props.flexDirection === "row") return Math.max(0, ...heights)
  return heights.reduce((sum, height) => sum + height, 0)
}

export function measureView(view: UnmeasuredView, parentSize: Size, isInRow = false): View {
  const { tag, name, props } = view
  const width = resolveLength(props.width, parentSize.width) ?? parentSize.width
  const fixedHeight = resolveLength(props.height, parentSize.height)
  const availableSize = { width, height: fixedHeight ?? parentSize.height }
  const children = view.children.map(child =>
    measureView(child, availableSize, props.flexDirection === "row")
  )
  const isSizedByContent = fixedHeight === undefined && !isFlexible(props, isInRow)
  const height = isSizedByContent ? getContentHeight(view, children) : availableSize.height
  return { tag, name, props, width, height, children }
}
