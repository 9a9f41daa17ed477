import { useTranslation } from "react-i18next"

import { useWrite } from "@/lib/database/useWrite"
import { formatPageLabel } from "@/lib/notes/pageLabel"
import { updateNote } from "@/lib/notes/repository"
import { parseTags } from "@/lib/tags/parseTags"
import { addNoteTags } from "@/lib/tags/repository"

import { type CommitOutcome, type DetailOutcomes, resolvePageInput } from "./editorText"
import { useFieldStore } from "./fieldStore"

/** Each function stores the text of a field. Text that is not stored remains in the field. */
export interface DetailCommits {
  commitPage: () => Promise<CommitOutcome>
  commitTags: () => Promise<CommitOutcome>
  commitDetails: () => Promise<DetailOutcomes>
}

/** The page and the tags, a note's details, have no Save button. */
export function useDetailCommits(): DetailCommits {
  const { t } = useTranslation()
  const { noteId, getState, setField } = useFieldStore()
  const { write } = useWrite()

  async function commitPage(): Promise<CommitOutcome> {
    const field = getState().page
    const input = resolvePageInput(field)
    if (input.outcome === "invalid") {
      setField("page", { text: field.text, error: t("common.invalidPage") })
      return "invalid"
    }
    if (input.outcome === "unchanged") {
      setField("page", { text: field.savedText })
      return "saved"
    }

    setField("page", { text: formatPageLabel(input.range) })
    const isSaved = await write("editor.savePage", ({ database }) =>
      updateNote(database, noteId, { ...input.range, pageSource: "typed" })
    )
    return isSaved ? "saved" : "failed"
  }

  async function commitTags(): Promise<CommitOutcome> {
    const { tags, rejectedTags } = parseTags(getState().tagInput.text)
    if (tags.length > 0) {
      const isSaved = await write("tags.add", ({ database }) => addNoteTags(database, noteId, tags))
      if (!isSaved) return "failed"
    }
    const problem = rejectedTags.at(0)?.problem
    const text = rejectedTags.map(tag => tag.text).join(", ")
    setField("tagInput", { text, error: problem && t(`editor.tags.${problem}`) })
    return problem ? "invalid" : "saved"
  }

  async function commitDetails(): Promise<DetailOutcomes> {
    return { page: await commitPage(), tags: await commitTags() }
  }

  return { commitPage, commitTags, commitDetails }
}
