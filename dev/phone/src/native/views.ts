// Facts about the screen and the native views. The engine imports this file too.
export const ROOT_TAG = 1
export const WINDOW_SIZE = { width: 390, height: 844 }
export const PIXEL_RATIO = 3
export const SAFE_AREA = {
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
  frame: { x: 0, y: 0, ...WINDOW_SIZE },
}

/** The events that a view sends once it is mounted, by view name and event name. */
export const MOUNT_EVENTS: Record<string, Record<string, object> | undefined> = {
  RNCSafeAreaProvider: { InsetsChange: SAFE_AREA },
  RNSScreen: { WillAppear: {}, Appear: {} },
  RNSModalScreen: { WillAppear: {}, Appear: {} },
  ViewManagerAdapter_ExpoCamera: { CameraReady: {} },
}

/** The props and events of an Expo module's view, besides those that every view has. */
export const EXPO_VIEWS: Record<string, { propNames: string[]; eventNames: string[] } | undefined> =
  {
    ExpoCamera: {
      propNames: ["barcodeScannerEnabled", "barcodeScannerSettings", "enableTorch"],
      eventNames: ["BarcodeScanned", "CameraReady", "MountError"],
    },
    ExpoImage: { propNames: ["source"], eventNames: ["Load", "Error"] },
  }
