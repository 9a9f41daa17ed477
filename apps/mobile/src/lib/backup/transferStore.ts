import { create } from "zustand"

export type TransferKind = "backup" | "restore"

interface TransferState {
  /** Remains set after the transfer, for the sheet's exit animation. */
  kind: TransferKind
  isSheetOpen: boolean
  /** From 0 to 1. */
  progress: number
  controller: AbortController | null
  /** Kept until the next backup or launch: the receiving app can take hours to upload it. */
  sharedBackupUri: string | null
}

export const useTransferStore = create<TransferState>(() => ({
  kind: "backup",
  isSheetOpen: false,
  progress: 0,
  controller: null,
  sharedBackupUri: null,
}))

export function cancelTransfer(): void {
  useTransferStore.getState().controller?.abort()
  useTransferStore.setState({ isSheetOpen: false })
}
