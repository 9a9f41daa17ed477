import { createTestLibrary } from "@test/createTestLibrary"
import { createTestPhoto } from "@test/testPhotos"
import { expect, it } from "vitest"

import { VaultAccessError } from "@/services/vaultAccess"

it("sends no request while disconnected", async () => {
  const { network, defaultServerUrl, controls } = await createTestLibrary()
  controls.network.setConnected(false)

  const request = network.http.get(`${defaultServerUrl}/health`)

  await expect(request).rejects.toMatchObject({ code: "ERR_NETWORK" })
  expect(controls.server.requests).toEqual([])
})

it("stores no file once the disk is full", async () => {
  const { files, controls } = await createTestLibrary()
  const uri = controls.files.addTemporaryFile(createTestPhoto())
  controls.files.failWritesAfter(1)

  await files.storeFile(uri, "photos/first.jpg")

  await expect(files.storeFile(uri, "photos/second.jpg")).rejects.toThrow("ENOSPC")
  expect(controls.files.listPaths()).toEqual(["photos/first.jpg"])
})

it("appends nothing to a moved vault file", async () => {
  const { vault, controls } = await createTestLibrary()
  await controls.vault.writeFile("Reading.md", "old")
  controls.vault.setMoved("Reading.md", true)

  await expect(vault.appendBytes("Reading.md", Buffer.from("new"))).rejects.toThrow(
    VaultAccessError
  )
  expect(controls.vault.readText("Reading.md")).toBe("old")
})

it("restores access to a moved vault file that is picked again", async () => {
  const { vault, controls } = await createTestLibrary()
  await controls.vault.writeFile("Reading.md", "old")
  controls.vault.setMoved("Reading.md", true)
  controls.vault.enqueuePick("Reading.md")

  const { bookmark } = await vault.pickFile()
  await vault.appendBytes(bookmark, Buffer.from(" new"))

  expect(controls.vault.readText("Reading.md")).toBe("old new")
})
