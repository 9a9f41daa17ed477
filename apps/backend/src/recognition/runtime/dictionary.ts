import { readFile } from "node:fs/promises"

import { parse as parseYaml } from "yaml"

import type { RecognizerModel } from "../modelSet"

/** Returns the text of each output class: blank, the dictionary, a space, then the extension's. */
export async function readClassTexts({
  dictionaryPath,
  extension,
}: RecognizerModel): Promise<string[]> {
  const addedTexts = extension ? await readDictionary(extension.dictionaryPath) : []
  return ["", ...(await readDictionary(dictionaryPath)), " ", ...addedTexts]
}

async function readDictionary(path: string): Promise<string[]> {
  const text = await readFile(path, "utf8")
  return path.endsWith(".yml")
    ? parseYaml(text, { schema: "failsafe" }).PostProcess.character_dict
    : text.replace(/\n$/, "").split("\n")
}
