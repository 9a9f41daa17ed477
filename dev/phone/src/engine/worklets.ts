// react-native-worklets (JSIWorkletsModuleProxy.cpp). As on a phone, a worklet is evaluated from
// its source text, with a copy of its closure and its own global object. So it throws if it calls
// a function that is not a worklet.
import { mapValues } from "../protocol"
import { createStrictModule, isNativeValue } from "./bridge"
import { getElapsedMs, requestFrame, scheduleTask } from "./clock"
import { reportError } from "./host"

type Runtime = "reactNative" | "ui"
type Callback = (...args: unknown[]) => unknown
type Unpacker = (runtime: Runtime) => unknown

const UI_RUNTIME_KIND = 2
/** `loadUnpackersWithCode` takes the code, location and source map of each unpacker. */
const ARGUMENT_COUNT_PER_UNPACKER = 3
/** The library defines these on the UI runtime's global object. */
const UI_FUNCTION_NAMES = [
  "requestAnimationFrame",
  "cancelAnimationFrame",
  "setTimeout",
  "clearTimeout",
  "setInterval",
  "clearInterval",
  "setImmediate",
  "queueMicrotask",
]

const unpackers = new WeakMap<object, Unpacker>()
const synchronizedValues = new WeakMap<object, unknown>()
const uiMicrotasks: Callback[] = []

export const uiGlobal: Record<string, unknown> = {
  __RUNTIME_KIND: UI_RUNTIME_KIND,
  __RUNTIME_NAME: "UI",
  _WORKLET: true,
  _getAnimationTimestamp: getElapsedMs,
  __nativeRequestAnimationFrame: requestFrame,
  __drainMicrotasks: drainUiMicrotasks,
  HermesInternal: { enqueueJob: (job: Callback) => uiMicrotasks.push(job) },
  performance: { now: getElapsedMs },
  evalWithSourceUrl: evaluateOnUi,
}

function callGlobal(runtime: Runtime, name: string, ...args: unknown[]): object {
  return Reflect.get(runtime === "ui" ? uiGlobal : globalThis, name)(...args)
}

function evaluateOnUi(code: string): Callback {
  const scope: Record<string, unknown> = { globalThis: uiGlobal, global: uiGlobal, _WORKLET: true }
  for (const name of UI_FUNCTION_NAMES) {
    scope[name] = (...args: unknown[]) => callGlobal("ui", name, ...args)
  }
  return new Function(...Object.keys(scope), `return ${code}`)(...Object.values(scope))
}

function drainUiMicrotasks(): void {
  while (uiMicrotasks.length > 0) uiMicrotasks.shift()?.()
}

/** The UI runtime unpacks a retained value once. */
function createSerializable(unpackValue: Unpacker, isRetained = false): object {
  const serializable = { __serializableRef: true }
  let uiValue: unknown
  unpackers.set(serializable, runtime =>
    isRetained && runtime === "ui" ? (uiValue ??= unpackValue(runtime)) : unpackValue(runtime)
  )
  return serializable
}

/** A primitive is its own serializable. */
function unpackSerializable(serializable: unknown, runtime: Runtime): unknown {
  const unpackValue = unpackers.get(serializable as object)
  return unpackValue ? unpackValue(runtime) : serializable
}

function unpackItems(items: unknown[], runtime: Runtime): unknown[] {
  return items.map(item => unpackSerializable(item, runtime))
}

function unpackProperties(properties: object, runtime: Runtime): object {
  return mapValues(properties, value => unpackSerializable(value, runtime))
}

/** For a value with one counterpart on the UI runtime, which serializes back to the value. */
function createLinkedSerializable(getValue: () => unknown, createUiValue: () => object): object {
  const serializable = createSerializable(runtime => {
    if (runtime === "reactNative") return getValue()
    const uiValue = createUiValue()
    unpackers.set(uiValue, targetRuntime => unpackSerializable(serializable, targetRuntime))
    return uiValue
  }, true)
  return serializable
}

export function runWorklet(worklet: unknown, args: unknown[] = []): unknown {
  const result = (unpackSerializable(worklet, "ui") as Callback)(...args)
  drainUiMicrotasks()
  return unpackSerializable(result, "reactNative")
}

function scheduleOnReactNative(callback: unknown, args: unknown = []): void {
  scheduleTask(() =>
    (unpackSerializable(callback, "reactNative") as Callback)(
      ...(unpackSerializable(args, "reactNative") as unknown[])
    )
  )
}

/** The UI runtime has each of these as a global, with a leading underscore. */
const basicSerializers = {
  createSerializableString: String,
  createSerializableNumber: Number,
  createSerializableBoolean: Boolean,
  createSerializableNull: () => null,
  createSerializableUndefined: () => undefined,
  createSerializableSynchronizable: (synchronizable: object) => synchronizable,
  createSerializableHostObject: (object: object) => createSerializable(() => object),
  createSerializableArray: (items: unknown[], isRetained?: boolean) =>
    createSerializable(runtime => unpackItems(items, runtime), isRetained),
}

export const workletsProxy: object = createStrictModule("__workletsModuleProxy", {
  ...basicSerializers,
  createSerializableObject: (properties: object, isRetained: boolean) =>
    createSerializable(runtime => unpackProperties(properties, runtime), isRetained),
  createSerializableLEGACY: (properties: object, source: object) =>
    unpackers.has(source)
      ? source
      : createSerializable(runtime => unpackProperties(properties, runtime)),
  createSerializableSet: (items: unknown[]) =>
    createSerializable(runtime => new Set(unpackItems(items, runtime))),
  createSerializableMap: (keys: unknown[], values: unknown[]) =>
    createSerializable(
      runtime =>
        new Map(
          keys.map((key, index) => [
            unpackSerializable(key, runtime),
            unpackSerializable(values[index], runtime),
          ])
        )
    ),
  createSerializableRegExp: (pattern: string, flags: string) =>
    createSerializable(() => new RegExp(pattern, flags)),
  createSerializableWorklet: (properties: object, isRetained: boolean) =>
    createSerializable(
      runtime => callGlobal(runtime, "__valueUnpacker", unpackProperties(properties, runtime)),
      isRetained
    ),
  createSerializableNonWorkletFunction: (callback: Callback) =>
    isNativeValue(callback)
      ? createSerializable(() => callback)
      : createLinkedSerializable(
          () => callback,
          () => callGlobal("ui", "__remoteFunctionUnpacker", callback.name)
        ),

  createShareable(_runtimeId: number, initial: unknown, _isEager: boolean, decorateHost: unknown) {
    const shareable: object = createLinkedSerializable(
      () => shareable,
      () =>
        callGlobal("ui", "__shareableHostUnpacker", ...unpackItems([initial, decorateHost], "ui"))
    )
    return shareable
  },
  createSynchronizable(value: unknown) {
    const synchronizable = {}
    synchronizedValues.set(synchronizable, value)
    return synchronizable
  },
  synchronizableGetDirty: (key: object) =>
    unpackSerializable(synchronizedValues.get(key), "reactNative"),
  synchronizableGetBlocking: (key: object) =>
    unpackSerializable(synchronizedValues.get(key), "reactNative"),
  synchronizableSetDirty: (key: object, value: unknown) => synchronizedValues.set(key, value),
  synchronizableSetBlocking: (key: object, value: unknown) => synchronizedValues.set(key, value),

  loadUnpackersWithCode(...args: string[]) {
    const sources = args.filter((_argument, index) => index % ARGUMENT_COUNT_PER_UNPACKER === 0)
    for (const source of sources) evaluateOnUi(source)()
  },
  runOnUISync: (worklet: object) => runWorklet(worklet),
  runOnRuntimeSyncWithId: (_runtimeId: number, worklet: object) => runWorklet(worklet),
  scheduleOnRuntimeWithId: (_runtimeId: number, worklet: object) =>
    scheduleTask(() => runWorklet(worklet)),
  scheduleOnUI(worklets: object, argumentLists: object) {
    scheduleTask(() => {
      const uiArgumentLists = unpackSerializable(argumentLists, "ui") as unknown[][]
      const uiWorklets = unpackSerializable(worklets, "ui") as Callback[]
      uiWorklets.forEach((worklet, index) => runWorklet(worklet, uiArgumentLists[index]))
    })
  },
  scheduleOnRN: scheduleOnReactNative,
  reportFatalErrorOnJS: (message: string, stack: string) =>
    reportError("worklet error", stack || message),
  getStaticFeatureFlag: () => false,
  setDynamicFeatureFlag() {},
  getUIRuntimeHolder: () => ({}),
  getUISchedulerHolder: () => ({}),
})

uiGlobal.__workletsModuleProxy = workletsProxy
for (const [name, serialize] of Object.entries(basicSerializers)) uiGlobal[`_${name}`] = serialize
