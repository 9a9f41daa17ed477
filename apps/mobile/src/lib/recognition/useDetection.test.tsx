import "@/lib/i18n/i18n"

import { createTestLibrary } from "@test/createTestLibrary"
import { createTestPhoto } from "@test/testPhotos"
import { TEST_SERVER_URL } from "@test/testServer"
import { act, renderHook, waitFor } from "@testing-library/react-native"

import { LibraryProvider } from "@/components/app/LibraryProvider"
import { useWrite } from "@/lib/database/useWrite"

import { saveConsent } from "./consent"
import { enqueueJobs } from "./jobs"
import { withholdResponse, insertPhotoNote, setConsent } from "./test/fixtures"
import { useDetection } from "./useDetection"

const DETECT_PATH = "/recognize/detect"

async function renderDetection(seedLibrary) {
  const library = await createTestLibrary()
  setConsent(library, true)
  await seedLibrary(library)
  const image = { uri: library.controls.files.addTemporaryFile(createTestPhoto()) }
  const { result, unmount } = await renderHook(() => ({ ...useDetection(image), ...useWrite() }), {
    wrapper: ({ children }) => <LibraryProvider library={library}>{children}</LibraryProvider>,
  })
  const waitForStatus = status => waitFor(() => expect(result.current.status).toBe(status))
  return { ...library.controls, result, unmount, waitForStatus }
}

const holdDetection = ({ controls }) => controls.server.setHandler(DETECT_PATH, withholdResponse)

it("does not wait behind two running jobs", async () => {
  const { server, waitForStatus } = await renderDetection(async library => {
    enqueueJobs(library, (await insertPhotoNote(library)).id, ["excerpt", "thought"])
    library.controls.server.setHandler("/recognize/excerpt", withholdResponse)
    library.controls.server.setHandler("/recognize/thought", withholdResponse)
  })
  await waitForStatus("done")
  expect(server.requests).toHaveLength(3)
})

it("aborts its request when consent ends", async () => {
  const { server, result, waitForStatus } = await renderDetection(holdDetection)
  const answer = { serverUrl: TEST_SERVER_URL, isGiven: false }
  await act(() => result.current.write("consent.save", library => saveConsent(library, answer)))
  await waitForStatus("off")
  expect(server.requests[0].signal.aborted).toBe(true)
})

it("aborts its request when the screen closes", async () => {
  const { server, unmount } = await renderDetection(holdDetection)
  await unmount()
  expect(server.requests[0].signal.aborted).toBe(true)
})
