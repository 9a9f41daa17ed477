import { MAX_IMAGE_EDGE_PX } from "@margent/shared"

// The part of a buffer that is never written takes no physical memory.
/** Holds any decoded photo. */
const LARGE_BYTE_COUNT = MAX_IMAGE_EDGE_PX * MAX_IMAGE_EDGE_PX * 3
/** Holds a mask or a network's input, which would otherwise occupy the memory of a former photo. */
const SMALL_BYTE_COUNT = MAX_IMAGE_EDGE_PX * MAX_IMAGE_EDGE_PX

/** The shared memory of one request. */
export interface SharedImages {
  /** Returns `input` with the pixels of its images, also of nested ones, in shared memory. */
  share(input: object): object
  /** Erases the pixels and returns the buffers for reuse. */
  release(): void
}

/**
 * Shared buffers are reused through `freeBuffers`, because one is freed only after a full garbage
 * collection in every thread that saw it, and its size does not prompt such a collection.
 */
export function createSharedImages(freeBuffers: SharedArrayBuffer[]): SharedImages {
  const copies = new Map<Uint8Array, Uint8Array<SharedArrayBuffer>>()

  function takeBuffer(minByteCount: number): SharedArrayBuffer {
    const byteCount = minByteCount <= SMALL_BYTE_COUNT ? SMALL_BYTE_COUNT : LARGE_BYTE_COUNT
    const index = freeBuffers.findLastIndex(buffer => buffer.byteLength === byteCount)
    return index < 0 ? new SharedArrayBuffer(byteCount) : freeBuffers.splice(index, 1)[0]
  }

  /** Each image is copied only once. */
  function getSharedCopy(data: Uint8Array): Uint8Array {
    let copy = copies.get(data)
    if (!copy) {
      copy = new Uint8Array(takeBuffer(data.length), 0, data.length)
      copy.set(data)
      copies.set(data, copy)
    }
    return copy
  }

  function shareImages(value: unknown): unknown {
    if (value?.constructor !== Object) return value
    const entries = Object.entries(value).map(([name, field]) => [
      name,
      name === "data" && field instanceof Uint8Array ? getSharedCopy(field) : shareImages(field),
    ])
    return Object.fromEntries(entries)
  }

  return {
    share: input => shareImages(input) as object,

    release() {
      for (const copy of copies.values()) freeBuffers.push(copy.fill(0).buffer)
      copies.clear()
    },
  }
}
