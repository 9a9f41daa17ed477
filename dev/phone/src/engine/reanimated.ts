// react-native-reanimated (ReanimatedModuleProxy.cpp). Animations and event handlers run, but
// their styles reach no view.
import { createStrictModule } from "./bridge"
import { runWorklet, uiGlobal } from "./worklets"

interface EventHandler {
  worklet: object
  eventName: string
  viewTag: number
}

const eventHandlers = new Map<number, EventHandler>()
let lastHandlerId = 0

export function dispatchWorkletEvent(viewTag: number, eventName: string, payload: object): void {
  for (const handler of [...eventHandlers.values()]) {
    if (handler.viewTag === viewTag && handler.eventName === eventName) {
      runWorklet(handler.worklet, [performance.now(), { ...payload, eventName }])
    }
  }
}

export const reanimatedProxy: object = createStrictModule("__reanimatedModuleProxy", {
  registerEventHandler(worklet: object, eventName: string, viewTag: number) {
    lastHandlerId += 1
    eventHandlers.set(lastHandlerId, { worklet, eventName, viewTag })
    return lastHandlerId
  },
  unregisterEventHandler: (handlerId: number) => eventHandlers.delete(handlerId),
  getStaticFeatureFlag: () => false,
  getSettledUpdates: () => [],
  setDynamicFeatureFlag() {},
  setCSSEventHandler() {},
  setViewStyle() {},
  configureLayoutAnimationBatch() {},
  setShouldAnimateExitingForTag() {},
  markNodeAsRemovable() {},
  unmarkNodeAsRemovable() {},
})

Object.assign(uiGlobal, {
  _updateProps() {},
  _maybeFlushUIUpdatesQueue() {},
  _dispatchCommand() {},
})
