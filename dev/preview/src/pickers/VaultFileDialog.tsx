import { showPickerDialog } from "./PickerDialog"

/** The app must reject the last one, which is not a Markdown file. */
const FILE_NAMES = ["Reading notes.md", "Walden.md", "读书笔记.md", "Shopping list.txt"]

export function promptForVaultFileName(): Promise<string | null> {
  return showPickerDialog<string>("Vault", submitResult =>
    FILE_NAMES.map(fileName => (
      <button key={fileName} className="picker-button" onClick={() => submitResult(fileName)}>
        {fileName}
      </button>
    ))
  )
}
