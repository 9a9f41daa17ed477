import { strToU8, unzipSync } from "fflate"
import { expect, it } from "vitest"

import { encodeDirectoryHeader, encodeEndRecords } from "./encodeRecords"
import { listEntries } from "./listEntries"
import { writeZip } from "./writeZip"

async function createArchive(contentByName) {
  const chunks = []
  const sources = Object.entries(contentByName).map(([name, content]) => ({
    name,
    readContent: async () => content,
  }))
  await writeZip({ writeBytes: async chunk => chunks.push(chunk) }, sources, async () => {})
  return new Uint8Array(Buffer.concat(chunks))
}

it("writes an archive that another zip library reads", async () => {
  const contentByName = { "books/故乡.md": strToU8("路"), empty: new Uint8Array() }

  expect(unzipSync(await createArchive(contentByName))).toEqual(contentByName)
})

it("writes more entries than a 16-bit count holds", async () => {
  const entries = Array.from({ length: 66_000 }, (_, index) => [`${index}.jpg`, new Uint8Array(1)])

  const archive = await createArchive(Object.fromEntries(entries))

  expect(Object.keys(unzipSync(archive))).toHaveLength(66_000)
})

it("stores offsets above 4 GiB", async () => {
  const localHeaderOffset = 5_000_000_000
  const directoryOffset = 6_000_000_000
  const header = encodeDirectoryHeader({
    name: strToU8("a.jpg"),
    byteCount: 1,
    checksum: 0,
    modifiedAt: new Date(),
    localHeaderOffset,
  })
  const directory = { offset: directoryOffset, byteCount: header.length, entryCount: 1 }
  const padding = new Uint8Array(100_000)
  const tail = Buffer.concat([padding, header, ...encodeEndRecords(directory)])
  const tailOffset = directoryOffset - padding.length

  const entries = await listEntries({
    byteCount: tailOffset + tail.length,
    readBytes: async (offset, length) => tail.subarray(offset - tailOffset).subarray(0, length),
  })

  expect(entries).toMatchObject([{ name: "a.jpg", localHeaderOffset }])
})
