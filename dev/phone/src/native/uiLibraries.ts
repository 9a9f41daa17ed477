// The modules of the libraries for images, fonts, navigation, gestures and the keyboard.
import type { Phone } from "../phone"
import { ignoreCalls } from "./ignoreCalls"
import { SAFE_AREA } from "./views"

export function createUiLibraryModules(phone: Phone): Record<string, object> {
  const loadedFontNames: string[] = []
  return {
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoFontLoader: {
      getLoadedFonts: () => loadedFontNames,
      loadAsync: async (name: string) => void loadedFontNames.push(name),
    },
    ExpoImage: { ViewPrototypes: {} },
    KeyboardController: {
      ...ignoreCalls("addListener", "removeListeners", "setInputMode", "setDefaultMode", "dismiss"),
      getConstants: () => ({ keyboardBorderRadius: 0 }),
      viewPositionInWindow: async () => SAFE_AREA.frame,
    },
    RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: SAFE_AREA }) },
    RNGestureHandlerModule: {
      ...ignoreCalls("attachGestureHandler", "configureRelations", "flushOperations"),
      ...ignoreCalls("setGestureHandlerConfig", "updateGestureHandlerConfig"),
      createGestureHandler: (name: string, tag: number) =>
        void phone.gestureHandlerNames.set(tag, name),
      dropGestureHandler: (tag: number) => void phone.gestureHandlerNames.delete(tag),
      installUIRuntimeBindings: () => true,
    },
    RNSModule: {},
  }
}
