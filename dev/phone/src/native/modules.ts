import { randomBytes, randomUUID } from "node:crypto"

import { NativeModule } from "../bridge"
import type { EngineProcess } from "../engineProcess"
import type { Phone } from "../phone"
import { createCamera } from "./camera"
import { createDocumentPickerModules } from "./documentPickers"
import { createExpoSystemModules } from "./expoSystem"
import { createFileSystemModules } from "./fileSystem"
import { createImageManipulator } from "./imageManipulator"
import { createImagePicker } from "./imagePicker"
import { INTL } from "./intl"
import { createNetworking } from "./networking"
import { createReactNativeModules } from "./reactNative"
import { createSqlite } from "./sqlite"
import { createUiLibraryModules } from "./uiLibraries"
import { createVaultFile } from "./vaultFile"
import { EXPO_VIEWS } from "./views"
import { createViewShot } from "./viewShot"

/**
 * Returns the stand-ins by native module name, for one process. A member is a constant, a getter,
 * a function or a subclass of SharedObject. A function that returns a promise is asynchronous.
 */
function createModules(phone: Phone, engine: EngineProcess): Record<string, object | undefined> {
  return {
    ...createReactNativeModules(phone, engine),
    ...createUiLibraryModules(phone),
    ...createExpoSystemModules(phone),
    ...createFileSystemModules(phone),
    ...createDocumentPickerModules(phone),
    ExpoCamera: createCamera(phone),
    ExpoImageManipulator: createImageManipulator(phone),
    ExponentImagePicker: createImagePicker(phone),
    ExpoSQLite: createSqlite(phone, engine),
    Networking: createNetworking(phone, engine),
    VaultFile: phone.platform === "ios" ? createVaultFile(phone) : undefined,
  }
}

function getViewConfig(moduleName: string): object {
  const view = EXPO_VIEWS[moduleName]
  if (!view) throw new Error(`the view of ${moduleName} is not in EXPO_VIEWS`)
  return {
    validAttributes: Object.fromEntries(view.propNames.map(name => [name, true])),
    directEventTypes: Object.fromEntries(
      view.eventNames.map(name => [`top${name}`, { registrationName: `on${name}` }])
    ),
  }
}

/** Returns what engine/globals.ts calls. */
export function createNativeRoot(phone: Phone, engine: EngineProcess): object {
  const modules = createModules(phone, engine)
  return {
    ...createViewShot(phone),
    getModule: (name: string) => modules[name] && new NativeModule(name, modules[name]),
    getIntl: () => INTL,
    getViewConfig,
    async reloadApp() {
      engine.isReloadRequested = true
    },
    createUuid: randomUUID,
    createRandomBytes: randomBytes,
  }
}
