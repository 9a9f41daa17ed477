import type { TableName, TableRow } from "@margent/preview/src/automation"
import type { Switches } from "@margent/preview/src/device/switches"
import type { MemoryFile } from "@margent/stand-ins/memoryFile"
import type { SharedFile } from "@margent/stand-ins/sharing"
import type { Page } from "@playwright/test"

import { type PhotoSource, readPhoto } from "./photos"
import { createSeedData, type LibrarySeed } from "./seed"

const LOAD_TIMEOUT_MS = 60_000

interface OpenOptions extends LibrarySeed {
  /** The stored consent for this server. Without it the first capture asks. */
  consent?: boolean
  settings?: Partial<TableRow<"settings">>
  switches?: Partial<Switches>
  /** The build's server address, or null for a build without one. */
  serverUrl?: string | null
}

/** Operates the simulated device under the app. The screens are operated through `page`. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly serverUrl: string
  ) {}

  /** Seeds the library, then starts the app. Call it once per test. */
  async open(options: OpenOptions = {}): Promise<void> {
    const { consent, switches = {}, serverUrl = this.serverUrl } = options
    const consentSettings =
      consent === undefined ? {} : { consentGiven: consent, consentServerUrl: serverUrl }
    const settings = { ...consentSettings, ...options.settings }

    await this.page.goto(`/?app&server=${encodeURIComponent(serverUrl ?? "")}#paused`)
    await this.page.waitForFunction(() => "margent" in window, null, { timeout: LOAD_TIMEOUT_MS })
    await this.page.evaluate(
      async ({ rows, settings, storedFiles, vaultContents }) => {
        const { services, controls, seedDatabase } = window.margent
        for (const file of storedFiles) {
          const uri = controls.files.addTemporaryFile(file)
          await services.files.storeFile(uri, file.name)
          await services.files.deleteTemporaryFile(uri)
        }
        for (const [fileName, content] of Object.entries(vaultContents)) {
          await controls.vault.writeFile(fileName, content)
        }
        seedDatabase(rows, settings)
      },
      { ...(await createSeedData(options)), settings }
    )
    await this.setSwitches(switches)
    await this.page.evaluate(() => window.margent.renderApp())
    await this.waitForFirstScreen()
  }

  /** Simulates that the system kills the app and the reader starts it again. */
  async restart(): Promise<void> {
    await this.page.reload()
    await this.waitForFirstScreen()
  }

  setSwitches(switches: Partial<Switches>): Promise<void> {
    return this.page.evaluate(changes => window.margent.switches.setState(changes), switches)
  }

  /** Queues the result of the next camera or library picker. No argument cancels it. */
  enqueuePhotos(...sources: PhotoSource[]): Promise<void> {
    return this.page.evaluate(
      photos => window.margent.controls.photos.enqueueResult(photos),
      sources.map(readPhoto)
    )
  }

  enqueueDocument(document: MemoryFile | null): Promise<void> {
    return this.page.evaluate(
      file => window.margent.controls.sharing.enqueueDocument(file),
      document
    )
  }

  enqueueVaultPick(fileName: string | null): Promise<void> {
    return this.page.evaluate(name => window.margent.controls.vault.enqueuePick(name), fileName)
  }

  readRows<Name extends TableName>(tableName: Name): Promise<TableRow<Name>[]> {
    const rows = this.page.evaluate((name: TableName) => window.margent.readRows(name), tableName)
    return rows as Promise<TableRow<Name>[]>
  }

  listStoredPaths(): Promise<string[]> {
    return this.page.evaluate(() => window.margent.controls.files.listPaths())
  }

  readStoredFile(storedPath: string): Promise<Uint8Array> {
    return this.page.evaluate(path => {
      const { services, controls } = window.margent
      return controls.files.readFile(services.files.getUri(path)).bytes
    }, storedPath)
  }

  readVaultText(fileName: string): Promise<string> {
    return this.page.evaluate(name => window.margent.controls.vault.readText(name), fileName)
  }

  readClipboardText(): Promise<string> {
    return this.page.evaluate(() => window.margent.controls.sharing.clipboardText)
  }

  readSharedFiles(): Promise<SharedFile[]> {
    return this.page.evaluate(() => window.margent.controls.sharing.sharedFiles)
  }

  private waitForFirstScreen(): Promise<void> {
    return this.page
      .getByRole("tablist", { includeHidden: true })
      .waitFor({ state: "attached", timeout: LOAD_TIMEOUT_MS })
  }
}
