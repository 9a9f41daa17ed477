import { getRandomValues } from "expo-crypto"
import { customRandom, urlAlphabet } from "nanoid"
import { Platform } from "react-native"

import type { Database, Services } from "../services"
import { androidVault } from "./androidVault"
import { camera } from "./camera"
import { openDeviceDatabase } from "./database"
import { errorLog } from "./errorLog"
import { createFileStore } from "./fileStore"
import { imageProcessor } from "./imageProcessor"
import { iosVault } from "./iosVault"
import { network } from "./network"
import { photoPicker } from "./photoPicker"
import { sharing } from "./sharing"
import { createSystem } from "./system"

/** nanoid's default, which gives 126 random bits. */
const ID_LENGTH = 21

export function createDeviceServices(): Services {
  // Hermes has no global `crypto`, which nanoid's default generator requires.
  const generateId = customRandom(urlAlphabet, ID_LENGTH, byteCount =>
    getRandomValues(new Uint8Array(byteCount))
  )
  let database: Database | undefined

  return {
    openDatabase: () => (database ??= openDeviceDatabase()),
    createId: () => generateId(),
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL || null,
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || null,
    camera,
    errorLog,
    files: createFileStore(errorLog),
    images: imageProcessor,
    network,
    photos: photoPicker,
    sharing,
    system: createSystem(errorLog),
    vault: Platform.OS === "ios" ? iosVault : androidVault,
  }
}
