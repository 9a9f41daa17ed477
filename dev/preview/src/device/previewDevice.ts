import type { SharedFile } from "@margent/stand-ins/sharing"
import { createStandIns, type StandIns } from "@margent/stand-ins/standIns"
import axios from "axios"
import { createStore, type StoreApi } from "zustand"

import { CameraScene, captureScenePhoto } from "../pickers/CameraScene"
import { promptForDocument } from "../pickers/DocumentDialog"
import { promptForPhotos } from "../pickers/PhotoDialog"
import { promptForVaultDirectoryName, promptForVaultFileName } from "../pickers/VaultFileDialog"
import { createCanvasImageProcessor } from "./canvasImageProcessor"
import { loadPersistentFiles, loadVaultFiles, saveVaultFile } from "./persistence"
import { openPersistentDatabase } from "./persistentDatabase"
import { createSwitchStore, type Switches } from "./switches"

/** What the app has written outside its own storage. */
export interface DeviceOutput {
  vaultFiles: Record<string, Uint8Array>
  sharedFiles: SharedFile[]
  clipboardText: string
}

export interface PreviewDevice extends StandIns {
  switches: StoreApi<Switches>
  output: StoreApi<DeviceOutput>
}

export async function createPreviewDevice(serverUrl: string | null): Promise<PreviewDevice> {
  const [database, persistentFiles, vaultFiles] = await Promise.all([
    openPersistentDatabase(),
    loadPersistentFiles(),
    loadVaultFiles(),
  ])
  const output = createStore<DeviceOutput>(() => ({
    vaultFiles: Object.fromEntries(vaultFiles),
    sharedFiles: [],
    clipboardText: "",
  }))

  const { services, controls } = createStandIns({
    database,
    http: axios.create({ adapter: "xhr" }),
    defaultServerUrl: serverUrl,
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    createId: () => crypto.randomUUID(),
    createImageProcessor: createCanvasImageProcessor,
    promptForPhotos,
    camera: { Scene: CameraScene, capturePhoto: captureScenePhoto },
    files: {
      ...persistentFiles,
      createUri: ({ bytes }) => URL.createObjectURL(new Blob([bytes])),
      revokeUri: uri => URL.revokeObjectURL(uri),
    },
    sharing: {
      promptForDocument,
      onShare: file => output.setState(state => ({ sharedFiles: [...state.sharedFiles, file] })),
      onCopy(clipboardText) {
        output.setState({ clipboardText })
        // The panel shows the text also where the browser denies access to the clipboard.
        navigator.clipboard.writeText(clipboardText).catch(console.warn)
      },
    },
    vault: {
      files: vaultFiles,
      promptForFileName: () => promptForVaultFileName([...vaultFiles.keys()]),
      promptForDirectoryName: promptForVaultDirectoryName,
      onPick: () => switches.setState({ isVaultFileMoved: false }),
      onChange(fileName, bytes) {
        output.setState({ vaultFiles: Object.fromEntries(vaultFiles) })
        return saveVaultFile(fileName, bytes)
      },
    },
  })
  controls.system.languageTags = [...navigator.languages]
  const switches: StoreApi<Switches> = createSwitchStore(controls)

  return { services, controls, switches, output }
}
