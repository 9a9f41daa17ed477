import type { StandInControls } from "@margent/stand-ins/standIns"
import { createStore, type StoreApi } from "zustand"

export interface Switches {
  isOffline: boolean
  isCameraDenied: boolean
  isVaultFileMoved: boolean
}

const STORAGE_KEY = "margent.switches"

/** Returns a store whose values are applied to `controls` and kept across a reload. */
export function createSwitchStore(controls: StandInControls): StoreApi<Switches> {
  const store = createStore<Switches>(() => ({
    isOffline: false,
    isCameraDenied: false,
    isVaultFileMoved: false,
  }))

  store.subscribe((switches, previousSwitches) => {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(switches))
    controls.photos.isCameraDenied = switches.isCameraDenied
    controls.vault.areDirectoriesMoved = switches.isVaultFileMoved
    for (const fileName of controls.vault.listFileNames()) {
      controls.vault.setMoved(fileName, switches.isVaultFileMoved)
    }
    if (switches.isOffline !== previousSwitches.isOffline) {
      controls.network.setConnected(!switches.isOffline)
    }
  })

  store.setState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}"))
  return store
}
