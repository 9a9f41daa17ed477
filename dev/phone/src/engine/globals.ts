// What React Native, Expo and the native libraries define before a bundle runs.
import { createStrictModule, requestNative } from "./bridge"
import { cancelTask, createClockGlobals, getElapsedMs, runGuarded, scheduleTask } from "./clock"
import * as expoClasses from "./expoClasses"
import { domModule, fabricUiManager, getView } from "./fabric"
import { reportError } from "./host"
import { reanimatedProxy } from "./reanimated"
import { workletsProxy } from "./worklets"

declare const HermesInternal: {
  enqueueJob(job: () => void): void
  enablePromiseRejectionTracker(options: object): void
}

const NATIVE_ROOT_ID = 0
const WARNING_LOG_LEVEL = 2
/** Globals of the Hermes command line or the vm context, which a phone lacks. */
const HOST_GLOBALS = [
  "$262",
  "alert",
  "console",
  "createHeapSnapshot",
  "gc",
  "hermescli",
  "loadSegment",
  "quit",
  "setImmediate",
  "vmHost",
]

function callNativeRoot(methodName: string, ...args: unknown[]): unknown {
  return requestNative("call", NATIVE_ROOT_ID, methodName, args)
}

/** The modules that work on the engine's own objects. All others are in ../native. */
const ENGINE_MODULES: Record<string, object> = {
  NativeDOMCxx: domModule,
  NativeMicrotasksCxx: {
    queueMicrotask: (job: () => void) => HermesInternal.enqueueJob(() => runGuarded(job)),
  },
  NativeIdleCallbacksCxx: {
    requestIdleCallback: (callback: IdleRequestCallback) =>
      scheduleTask(() => callback({ didTimeout: false, timeRemaining: () => 50 })),
    cancelIdleCallback: cancelTask,
  },
  NativePerformanceCxx: { now: getElapsedMs, timeOrigin: () => Date.now() - getElapsedMs() },
  WorkletsModule: {
    installTurboModule: () => Reflect.set(globalThis, "__workletsModuleProxy", workletsProxy),
    start() {},
  },
  ExpoCrypto: {
    randomUUID: () => callNativeRoot("createUuid"),
    getRandomValues: (bytes: Uint8Array) =>
      bytes.set(callNativeRoot("createRandomBytes", bytes.length) as Uint8Array),
  },
  RNViewShot: {
    captureRef: (tag: number, options: object) =>
      callNativeRoot("captureView", getView(tag), options),
    releaseCapture: (uri: string) => callNativeRoot("releaseCapture", uri),
  },
}

/** A module without a stand-in is undefined, which is how libraries detect an optional one. */
function createModuleRegistry(): Record<string, expoClasses.NativeModule | undefined> {
  const modules = new Map<string, unknown>()
  const loadModule = (name: string): unknown =>
    Object.hasOwn(ENGINE_MODULES, name)
      ? createStrictModule(name, ENGINE_MODULES[name])
      : callNativeRoot("getModule", name)

  return new Proxy(
    {},
    {
      get(_target, name) {
        if (typeof name === "symbol") return undefined
        if (!modules.has(name)) modules.set(name, loadModule(name))
        return modules.get(name)
      },
    }
  )
}

export const nativeModules = createModuleRegistry()
/** The JavaScript modules that the native side calls, such as AppRegistry. */
export const callableModules = new Map<string, () => object>()

export function installGlobals(startMs: number): void {
  for (const name of HOST_GLOBALS) Reflect.deleteProperty(globalThis, name)
  Object.assign(globalThis, createClockGlobals(startMs), {
    Intl: callNativeRoot("getIntl"),
    RN$Bridgeless: true,
    RN$registerCallableModule: (name: string, getModule: () => object) =>
      callableModules.set(name, getModule),
    // The app has no view of the legacy architecture.
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: createStrictModule("nativeFabricUIManager", fabricUiManager),
    nativeModuleProxy: nativeModules,
    nativeLoggingHook(message: string, level: number) {
      if (level >= WARNING_LOG_LEVEL) reportError("console", message)
    },
    expo: {
      ...expoClasses,
      modules: nativeModules,
      reloadAppAsync: () => callNativeRoot("reloadApp"),
      uuidv4: () => callNativeRoot("createUuid"),
      getViewConfig: (moduleName: string) => callNativeRoot("getViewConfig", moduleName),
    },
    __reanimatedModuleProxy: reanimatedProxy,
  })
  // The app replaces this tracker with one that writes to its error log, which the driver reads.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId: number, error: unknown) =>
      reportError("unhandled rejection", error),
  })
}
