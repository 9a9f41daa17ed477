// expo-image-manipulator (ImageManipulatorModule.swift and .kt), on sharp.
import sharp, { type Sharp } from "sharp"

import { createCodedError, SharedObject } from "../bridge"
import type { Phone } from "../phone"
import type { Size } from "../protocol"

interface SaveOptions {
  format: "jpeg" | "png"
  compress: number
}

class ImageRef extends SharedObject {
  constructor(
    private readonly phone: Phone,
    private readonly image: Sharp
  ) {
    super()
  }

  async saveAsync({ format, compress }: SaveOptions): Promise<object> {
    const encoder =
      format === "png" ? this.image.png() : this.image.jpeg({ quality: Math.round(compress * 100) })
    const { data, info } = await encoder.toBuffer({ resolveWithObject: true })
    const { availableByteCount, platform } = this.phone
    if (platform === "ios" && data.length > availableByteCount) {
      throw createCodedError("ERR_IMAGE_WRITE_FAILED", "Writing image data to the file has failed")
    }
    // Android ignores a failed write, and returns the truncated file.
    const bytes = data.subarray(0, availableByteCount)
    const uri = this.phone.writeCacheFile(
      "ImageManipulator",
      format === "png" ? ".png" : ".jpg",
      bytes
    )
    return { uri, width: info.width, height: info.height }
  }
}

/** sharp reorders the operations of one pipeline, so each operation gets its own. */
async function renderImage(image: Sharp): Promise<Sharp> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true })
  return sharp(data, { raw: info })
}

class ManipulatorContext extends SharedObject {
  private readonly operations: ((image: Sharp) => Sharp)[] = []

  constructor(
    private readonly phone: Phone,
    private readonly source: Sharp
  ) {
    super()
  }

  resize(size: Size): this {
    this.operations.push(image => image.resize({ ...size, fit: "fill" }))
    return this
  }

  rotate(degrees: number): this {
    this.operations.push(image => image.rotate(degrees))
    return this
  }

  async renderAsync(): Promise<ImageRef> {
    let image = await renderImage(this.source)
    for (const operation of this.operations) image = await renderImage(operation(image))
    return new ImageRef(this.phone, image)
  }
}

export function createImageManipulator(phone: Phone): object {
  return {
    manipulate(
      uri: string,
      { maxWidth, maxHeight }: { maxWidth?: number; maxHeight?: number } = {}
    ) {
      const source = sharp(phone.getPath(uri), { autoOrient: true })
      source.resize({ width: maxWidth, height: maxHeight, fit: "inside", withoutEnlargement: true })
      return new ManipulatorContext(phone, source)
    },
  }
}
