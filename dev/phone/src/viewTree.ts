import type { View } from "./protocol"

export function listViews(view: View): View[] {
  return [view, ...view.children.flatMap(listViews)]
}

function isHidden({ props }: View): boolean {
  return (
    props.display === "none" ||
    // A tab that react-native-screens has detached.
    props.activityState === 0 ||
    props.accessibilityElementsHidden === true ||
    props.importantForAccessibility === "no-hide-descendants"
  )
}

/** Returns the tree as a screen reader gets it, in which a stack has only its top screen. */
export function removeHiddenViews(view: View): View {
  const children = view.name === "RNSScreenStack" ? view.children.slice(-1) : view.children
  return { ...view, children: children.filter(child => !isHidden(child)).map(removeHiddenViews) }
}

export function isTextInput({ name }: View): boolean {
  return name.includes("TextInput")
}

/** Returns the text of each paragraph and text input in `view`. */
export function listTexts(view: View): string[] {
  if (isTextInput(view) || view.name === "RCTRawText") return [String(view.props.text ?? "")]
  const texts = view.children.flatMap(listTexts)
  return view.name === "RCTText" ? [texts.join("")] : texts
}

/** Returns the name by which a screen reader announces `view`, if it does. */
export function getLabel(view: View): string | undefined {
  const { accessibilityLabel, accessible } = view.props
  if (typeof accessibilityLabel === "string") return accessibilityLabel
  return accessible || view.name === "RCTText" ? listTexts(view).join(" ") : undefined
}

export function isEnabledControl(view: View): boolean {
  const { accessible, accessibilityState } = view.props
  const isControl = view.name !== "RCTText" && (accessible === true || isTextInput(view))
  return isControl && !(accessibilityState as { disabled?: boolean } | undefined)?.disabled
}
