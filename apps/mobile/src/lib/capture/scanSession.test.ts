import { DEFAULT_RESPONSES } from "@margent/dev-backend/standInResponses"
import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook } from "@test/factories"
import { createTestPhoto } from "@test/testPhotos"
import { beforeEach, expect, it, vi } from "vitest"

import { listUnsavedPhotos } from "@/lib/files/unsavedPhotos"
import { earlyDetections } from "@/lib/recognition/earlyRequests"
import { holdRequests, setConsent } from "@/lib/recognition/test/fixtures"

import { encodePhoto } from "./photoFailures"
import { ScanSession } from "./scanSession"

const RESPONSE = { data: { ...DEFAULT_RESPONSES.detect, pageLabel: "xiv" } }

let library, scan, responders

beforeEach(async () => {
  library = await createTestLibrary()
  setConsent(library, true)
  responders = holdRequests(library, "/recognize/detect")
  scan = new ScanSession(library, insertBook(library.database).id)
})

function addPhoto(replacedPhoto) {
  return scan.addPhoto(library.controls.files.addTemporaryFile(createTestPhoto()), replacedPhoto)
}

function waitForRequests(requestCount) {
  return vi.waitFor(() => expect(responders).toHaveLength(requestCount))
}

async function startDetection() {
  await addPhoto()
  scan.setDetectionEnabled(true)
  await waitForRequests(1)
}

async function detectAsImport() {
  const jpeg = await encodePhoto(library, scan.listPhotos()[0], 2000)
  return earlyDetections.fetchResponse(library, jpeg.uri, new AbortController().signal)
}

it("stores each photo where the next launch finds it", async () => {
  await addPhoto()
  await addPhoto()

  expect(await listUnsavedPhotos(library.files)).toEqual(scan.listPhotos())
})

it("puts a retake at the index of the photo that it replaces", async () => {
  await addPhoto()
  await addPhoto()
  const [firstPhoto, secondPhoto] = scan.listPhotos()

  await addPhoto(firstPhoto)

  const [, newPhoto] = await listUnsavedPhotos(library.files)
  expect(scan.listPhotos()).toEqual([newPhoto, secondPhoto])
})

it("labels a page with its printed number", async () => {
  await startDetection()

  responders[0](RESPONSE)

  await vi.waitFor(() => expect(scan.store.getState().pages[0].pageLabel).toBe("xiv"))
})

it("detects the next page after the running one is discarded", async () => {
  await startDetection()
  await addPhoto()

  await scan.discardPhotos([scan.listPhotos()[0]])

  await waitForRequests(2)
  expect(library.controls.server.requests.map(({ signal }) => signal.aborted)).toEqual([
    true,
    false,
  ])
})

it("hands a running request over to the import", async () => {
  await startDetection()

  const detection = detectAsImport()
  responders[0](RESPONSE)

  expect(await detection).toEqual(RESPONSE.data)
})

it("lets the import repeat a request that has failed", async () => {
  await startDetection()
  responders[0]({ status: 500 })

  const detection = detectAsImport()
  await waitForRequests(2)
  responders[1](RESPONSE)

  expect(await detection).toEqual(RESPONSE.data)
})
