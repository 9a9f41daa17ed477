import { showPickerDialog } from "./PickerDialog"

/** The app must reject the last one, which is not a Markdown file. */
const FILE_NAMES = ["Reading notes.md", "Walden.md", "读书笔记.md", "Shopping list.txt"]
const DIRECTORY_NAMES = ["Books", "读书"]

function promptForName(title: string, names: string[]): Promise<string | null> {
  return showPickerDialog<string>(title, submitResult =>
    names.map(name => (
      <button key={name} className="picker-button" onClick={() => submitResult(name)}>
        {name}
      </button>
    ))
  )
}

export function promptForVaultFileName(existingPaths: string[]): Promise<string | null> {
  return promptForName("Vault", [...new Set([...FILE_NAMES, ...existingPaths])])
}

export function promptForVaultDirectoryName(): Promise<string | null> {
  return promptForName("Vault folders", DIRECTORY_NAMES)
}
