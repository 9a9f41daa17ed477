import { readFile } from "node:fs/promises"

import { parse as parseYaml } from "yaml"

/** Returns the text of each output class of a recognizer: blank, the dictionary, then a space. */
export async function readClassTexts(dictionaryPath: string): Promise<string[]> {
  const text = await readFile(dictionaryPath, "utf8")
  const dictionary: string[] = dictionaryPath.endsWith(".yml")
    ? parseYaml(text, { schema: "failsafe" }).PostProcess.character_dict
    : text.replace(/\n$/, "").split("\n")
  return ["", ...dictionary, " "]
}
