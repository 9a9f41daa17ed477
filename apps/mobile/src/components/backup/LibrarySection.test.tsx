import { createTestLibrary } from "@test/createTestLibrary"
import { launchApp } from "@test/renderApp"
import { act, screen, waitFor } from "@testing-library/react-native"

import { createArchive, createSmallLibrary, PHOTO_PATH } from "@/lib/backup/test/libraries"
import { closeDialog } from "@/lib/feedback/dialog"
import { getSettings, updateSettings } from "@/lib/settings/repository"
import { pressButton, pressTab } from "@/screens/test/actions"

async function openSettings(library, tabName = "Settings") {
  await launchApp(library)
  await pressTab(tabName)
  return library
}

/** Blocks the reading of photos until the returned function is called. */
function pauseReading({ files }) {
  const { openReader } = files
  let resumeReading
  const resumption = new Promise(resolve => (resumeReading = resolve))
  files.openReader = uri => resumption.then(() => openReader(uri))
  return () => act(async () => resumeReading())
}

async function saveBackup() {
  await pressButton(/^Back up/)
  await pressButton("Save file")
}

async function restoreDocument(document) {
  const library = await openSettings(await createTestLibrary())
  library.controls.sharing.enqueueDocument(document)
  await pressButton("Restore from a backup")
  return library
}

// An open dialog keeps its mutation pending, and React Query's timer for it keeps Jest running.
afterEach(() => act(async () => closeDialog(null)))

it("shows the counts and the size", async () => {
  await openSettings(await createSmallLibrary({ photo: new Uint8Array(12_000_000) }))
  expect(await screen.findByText("1 book, 1 note · 12 MB")).toBeOnTheScreen()
})

it("explains that an empty library has nothing to back up", async () => {
  await openSettings(await createTestLibrary())
  await pressButton(/^Back up/)
  expect(await screen.findByText(/nothing to back up/)).toBeOnTheScreen()
})

it("deletes the temporary file of a saved backup", async () => {
  const { controls } = await openSettings(await createSmallLibrary())

  await saveBackup()

  await screen.findByText(/^Last backup/)
  expect(controls.files.listTemporaryUris()).toEqual([])
})

it("deletes the temporary file of a backup that is neither saved nor shared", async () => {
  const { controls } = await openSettings(await createSmallLibrary())
  await pressButton(/^Back up/)
  await screen.findByText("Your backup is ready")

  await act(async () => closeDialog(null))

  await screen.findByText("Backup canceled")
  expect(controls.files.listTemporaryUris()).toEqual([])
})

it("neither shares nor records a canceled backup", async () => {
  const library = await openSettings(await createSmallLibrary())
  const resumeReading = pauseReading(library)
  await pressButton(/^Back up/)

  await pressButton("Cancel")
  await resumeReading()

  expect(await screen.findByText("Backup canceled")).toBeOnTheScreen()
  expect(library.controls.sharing.sharedFiles).toEqual([])
  expect(getSettings(library.database).lastBackupAt).toBeNull()
})

it("records no backup after a canceled save dialog", async () => {
  const { controls, database } = await openSettings(await createSmallLibrary())
  controls.sharing.isSaveDialogCanceled = true

  await saveBackup()
  await pressButton("Cancel")

  await screen.findByText("Backup canceled")
  expect(getSettings(database).lastBackupAt).toBeNull()
})

describe("after the share sheet has closed", () => {
  let library

  beforeEach(async () => {
    library = await openSettings(await createSmallLibrary())
    await pressButton(/^Back up/)
    await pressButton("Share")
  })

  it("records the backup if the reader confirms it", async () => {
    await pressButton("Yes, it's saved")

    expect(await screen.findByText(/^Last backup/)).toBeOnTheScreen()
  })

  it("keeps the file for the receiving app", async () => {
    await pressButton("Yes, it's saved")

    await screen.findByText(/^Last backup/)
    expect(library.controls.files.listTemporaryUris()).toHaveLength(1)
  })

  it("deletes the file with the next backup", async () => {
    await pressButton("Yes, it's saved")
    await screen.findByText(/^Last backup/)

    await saveBackup()

    await waitFor(() => expect(library.controls.sharing.sharedFiles).toHaveLength(2))
    await waitFor(() => expect(library.controls.files.listTemporaryUris()).toEqual([]))
  })

  it("records no backup if the reader does not confirm it", async () => {
    await pressButton("Not yet")

    await screen.findByText("Your backup is ready")
    expect(getSettings(library.database).lastBackupAt).toBeNull()
  })
})

it("keeps the screen awake only during a transfer", async () => {
  const library = await openSettings(await createSmallLibrary())
  const resumeReading = pauseReading(library)
  await pressButton(/^Back up/)
  await screen.findByText("Backing up your library")
  expect(library.controls.system.isKeptAwake).toBe(true)

  await resumeReading()

  await screen.findByText("Your backup is ready")
  expect(library.controls.system.isKeptAwake).toBe(false)
})

it("reports images that a backup lacks", async () => {
  const { files } = await openSettings(await createSmallLibrary())
  await files.deleteFile(PHOTO_PATH)
  await saveBackup()
  expect(await screen.findByText("Backed up without 1 image")).toBeOnTheScreen()
})

it("reports a full disk", async () => {
  const { controls } = await openSettings(await createSmallLibrary())
  controls.files.failWritesAfter(0)
  await pressButton(/^Back up/)
  expect(await screen.findByText(/doesn't have enough free space/)).toBeOnTheScreen()
})

it("lists what a restore added", async () => {
  await restoreDocument({
    name: "backup.zip",
    bytes: await createArchive(await createSmallLibrary()),
  })
  expect(await screen.findByText("1 book added\n1 note added")).toBeOnTheScreen()
})

it("deletes the picker's copy of a refused file", async () => {
  const { controls } = await restoreDocument({ name: "photo.jpg", bytes: new Uint8Array(100) })
  await screen.findByText(/isn't a Margent backup/)
  expect(controls.files.listTemporaryUris()).toEqual([])
})

it("returns to Settings when the picker is canceled", async () => {
  await restoreDocument(null)
  expect(await screen.findByRole("button", { name: "Restore from a backup" })).toBeOnTheScreen()
})

it("formats the date of the last backup in the reader's language", async () => {
  const library = await createSmallLibrary()
  const lastBackupAt = new Date(2026, 2, 9, 12).toISOString()
  updateSettings(library.database, { language: "zh", lastBackupAt })
  await openSettings(library, "设置")
  expect(await screen.findByText("上次备份：2026年3月9日")).toBeOnTheScreen()
})
