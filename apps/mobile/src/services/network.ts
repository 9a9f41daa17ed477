import type { AxiosInstance } from "axios"

export interface UploadFile {
  uri: string
  name: string
  type: "image/jpeg" | "image/png"
}

export interface Network {
  /** Whether any network is attached. It need not reach the internet. */
  isConnected(): Promise<boolean>
  /**
   * Calls `listener` on each change, also between two networks, and on Android when only the
   * signal quality changes. Returns the unsubscribe function.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void
  /** Uses the adapter that can send the parts of `appendFile`. */
  http: AxiosInstance
  appendFile(form: FormData, fieldName: string, file: UploadFile): Promise<void>
}
