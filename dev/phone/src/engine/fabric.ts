// React Native's renderer interface (UIManagerBinding.cpp and NativeDOM.cpp). It keeps the tree.
import type { View } from "../protocol"
import { MOUNT_EVENTS, ROOT_TAG, WINDOW_SIZE } from "../native/views"
import { scheduleTask } from "./clock"
import { measureView } from "./layout"
import { dispatchWorkletEvent } from "./reanimated"

interface ShadowNode extends Pick<View, "tag" | "name" | "props"> {
  children: ShadowNode[]
  /** react-native-worklets passes an object with this key by reference, as a native object. */
  REANIMATED_MAGIC_KEY: true
}

type EventHandler = (instanceHandle: unknown, eventType: string, payload: object) => void
type MeasureCallback = (...values: number[]) => void

const instanceHandles = new Map<number, unknown>()
let mountedViews = new Map<number, { view: View; parentTag: number | null }>()
let handleEvent: EventHandler
let focusedTag: number | null = null

export function getView(tag: number): View | undefined {
  return mountedViews.get(tag)?.view
}

function getSize({ tag }: ShadowNode): [number, number] {
  const view = getView(tag)
  return [view?.width ?? 0, view?.height ?? 0]
}

/** `eventName` has no prefix: "Layout" reaches `onLayout`. */
export function dispatchEvent(tag: number, eventName: string, payload: object = {}): void {
  if (!mountedViews.has(tag)) return
  dispatchWorkletEvent(tag, `on${eventName}`, payload)
  handleEvent(instanceHandles.get(tag), `top${eventName}`, { target: tag, ...payload })
}

export function setFocus(tag: number | null): void {
  const previousTag = focusedTag
  if (tag === previousTag) return
  focusedTag = tag
  if (previousTag !== null) dispatchEvent(previousTag, "Blur")
  if (tag !== null) dispatchEvent(tag, "Focus")
}

function mountTree(children: ShadowNode[]): void {
  const previousViews = mountedViews
  mountedViews = new Map()

  function mountView(view: View, parentTag: number | null): void {
    const { tag, name, props, width, height } = view
    const previousView = previousViews.get(tag)?.view
    mountedViews.set(tag, { view, parentTag })
    if (!previousView) {
      for (const [eventName, payload] of Object.entries(MOUNT_EVENTS[name] ?? {})) {
        scheduleTask(() => dispatchEvent(tag, eventName, payload))
      }
    }
    if (props.onLayout && (previousView?.width !== width || previousView.height !== height)) {
      scheduleTask(() => dispatchEvent(tag, "Layout", { layout: { x: 0, y: 0, width, height } }))
    }
    for (const child of view.children) mountView(child, tag)
  }

  const root = { tag: ROOT_TAG, name: "RootView", props: { flex: 1 }, children }
  mountView(measureView(root, WINDOW_SIZE), null)
}

function createNode(tag: number, name: string, props: View["props"], handle: unknown): ShadowNode {
  instanceHandles.set(tag, handle)
  return { tag, name, props: { ...props }, children: [], REANIMATED_MAGIC_KEY: true }
}

function cloneNode(node: ShadowNode, children: ShadowNode[], changedProps = {}): ShadowNode {
  return { ...node, children, props: { ...node.props, ...changedProps } }
}

const measurementMethods = {
  measure: (node: ShadowNode, callback: MeasureCallback): void =>
    callback(0, 0, ...getSize(node), 0, 0),
  measureInWindow: (node: ShadowNode, callback: MeasureCallback): void =>
    callback(0, 0, ...getSize(node)),
  measureLayout: (
    node: ShadowNode,
    _ancestor: ShadowNode,
    _onFail: unknown,
    callback: MeasureCallback
  ): void => callback(0, 0, ...getSize(node)),
  getBoundingClientRect: (node: ShadowNode): number[] => [0, 0, ...getSize(node)],
  setNativeProps: (node: ShadowNode, props: object): void => void Object.assign(node.props, props),
}

export const fabricUiManager: object = {
  ...measurementMethods,
  createNode: (
    tag: number,
    name: string,
    _rootTag: number,
    props: View["props"],
    handle: unknown
  ) => createNode(tag, name, props, handle),
  cloneNodeWithNewChildren: (node: ShadowNode) => cloneNode(node, []),
  cloneNodeWithNewProps: (node: ShadowNode, props: object) => cloneNode(node, node.children, props),
  cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: object) => cloneNode(node, [], props),
  appendChild: (parent: ShadowNode, child: ShadowNode) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (children: ShadowNode[], child: ShadowNode) => children.push(child),
  completeRoot: (_rootTag: number, children: ShadowNode[]) => mountTree(children),
  registerEventHandler: (handler: EventHandler) => (handleEvent = handler),
  /** The other commands scroll a view or set its text or selection, which no flow observes. */
  dispatchCommand({ tag }: ShadowNode, commandName: string) {
    if (commandName === "focus") scheduleTask(() => setFocus(tag))
    if (commandName === "blur" && tag === focusedTag) scheduleTask(() => setFocus(null))
  },
  setIsJSResponder() {},
  suspendOnActiveViewTransition() {},
  sendAccessibilityEvent() {},
  unstable_DefaultEventPriority: 0,
  unstable_DiscreteEventPriority: 1,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
  unstable_getCurrentEventPriority: () => 0,
}

export const domModule: object = {
  ...measurementMethods,
  linkRootNode: (rootTag: number, handle: unknown) => createNode(rootTag, "RootView", {}, handle),
  isConnected: ({ tag }: ShadowNode) => mountedViews.has(tag),
  getChildNodes: ({ tag }: ShadowNode) =>
    getView(tag)?.children.map(child => instanceHandles.get(child.tag)) ?? [],
  getParentNode({ tag }: ShadowNode) {
    const parentTag = mountedViews.get(tag)?.parentTag
    return parentTag ? instanceHandles.get(parentTag) : null
  },
}
