// React Native's own modules (src/private/specs_DEPRECATED/modules), except networking.
import type { EngineProcess } from "../engineProcess"
import type { Phone } from "../phone"
import { FEATURE_FLAGS } from "./featureFlags"
import { ignoreCalls } from "./ignoreCalls"
import { PIXEL_RATIO, SAFE_AREA, WINDOW_SIZE } from "./views"

interface ExceptionData {
  message: string
  extraData?: { rawStack?: string }
}

const DISPLAY = { ...WINDOW_SIZE, scale: PIXEL_RATIO, fontScale: 1 }
const PLATFORM_CONSTANTS = {
  ios: { osVersion: "18.0", systemName: "iOS", interfaceIdiom: "phone" },
  android: { Version: 35, Release: "15", uiMode: "normal" },
}
const BUNDLE_URLS = {
  ios: "file:///Margent.app/main.jsbundle",
  android: "assets://index.android.bundle",
}

const eventEmitterMethods = ignoreCalls("addListener", "removeListeners")
const answerFalse = (callback: (isEnabled: boolean) => void): void => callback(false)

const animatedModule = {
  ...eventEmitterMethods,
  ...ignoreCalls("startOperationBatch", "finishOperationBatch", "stopAnimation"),
  ...ignoreCalls("createAnimatedNode", "dropAnimatedNode", "setAnimatedNodeValue"),
  ...ignoreCalls("connectAnimatedNodes", "disconnectAnimatedNodes", "restoreDefaultValues"),
  ...ignoreCalls("connectAnimatedNodeToView", "disconnectAnimatedNodeFromView"),
  ...ignoreCalls("addAnimatedEventToView", "removeAnimatedEventFromView", "getValue"),
  ...ignoreCalls("startListeningToAnimatedNodeValue", "stopListeningToAnimatedNodeValue"),
  queueAndExecuteBatchedOperations: undefined,
  /** An animation ends at once, unless it loops. */
  startAnimatingNode(
    _id: number,
    _tag: number,
    config: { iterations: number },
    onEnd: (result: object) => void
  ) {
    if (config.iterations !== -1) onEnd({ finished: true })
  },
}

export function createReactNativeModules(
  phone: Phone,
  engine: EngineProcess
): Record<string, object> {
  return {
    AccessibilityInfo: {
      ...ignoreCalls("announceForAccessibility"),
      isReduceMotionEnabled: answerFalse,
      isTouchExplorationEnabled: answerFalse,
    },
    AccessibilityManager: {
      ...ignoreCalls("announceForAccessibility", "announceForAccessibilityWithOptions"),
      getCurrentReduceMotionState: answerFalse,
      getCurrentVoiceOverState: answerFalse,
    },
    ActionSheetManager: {
      showShareActionSheetWithOptions(
        { message }: { message: string },
        _onFailure: unknown,
        onSuccess: (isShared: boolean) => void
      ) {
        phone.sharedTexts.push(message)
        onSuccess(true)
      },
    },
    Appearance: {
      ...eventEmitterMethods,
      ...ignoreCalls("setColorScheme"),
      getColorScheme: () => "light",
    },
    AppState: {
      ...eventEmitterMethods,
      getConstants: () => ({ initialAppState: "active" }),
      getCurrentAppState: (callback: (state: object) => void) => callback({ app_state: "active" }),
    },
    BlobModule: {
      ...ignoreCalls("addNetworkingHandler", "createFromParts"),
      getConstants: () => ({ BLOB_URI_SCHEME: "blob" }),
    },
    DeviceEventManager: {},
    DeviceInfo: { getConstants: () => ({ Dimensions: { window: DISPLAY, screen: DISPLAY } }) },
    ExceptionsManager: {
      reportException({ message, extraData }: ExceptionData) {
        engine.errors.push(`exception: ${extraData?.rawStack ?? message}`)
      },
    },
    FileReaderModule: {},
    ImageLoader: {},
    KeyboardObserver: eventEmitterMethods,
    NativeAnimatedModule: animatedModule,
    NativeAnimatedTurboModule: animatedModule,
    NativeReactNativeFeatureFlagsCxx: FEATURE_FLAGS,
    PlatformConstants: {
      getConstants: () => ({
        ...PLATFORM_CONSTANTS[phone.platform],
        isTesting: false,
        reactNativeVersion: { major: 0, minor: 88, patch: 2 },
      }),
    },
    ShareModule: {
      async share({ message }: { message: string }) {
        phone.sharedTexts.push(message)
        return { action: "sharedAction" }
      },
    },
    SoundManager: ignoreCalls("playTouchSound"),
    SourceCode: { getConstants: () => ({ scriptURL: BUNDLE_URLS[phone.platform] }) },
    StatusBarManager: {
      ...ignoreCalls("setStyle", "setHidden", "setColor", "setTranslucent"),
      getConstants: () => ({ HEIGHT: SAFE_AREA.insets.top }),
    },
    [phone.platform === "ios" ? "LinkingManager" : "IntentAndroid"]: {
      ...eventEmitterMethods,
      getInitialURL: async () => null,
    },
  }
}
