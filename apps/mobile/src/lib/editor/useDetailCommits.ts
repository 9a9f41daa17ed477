import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import type { Note } from "@/lib/database/schema"
import { parsePageNumber } from "@/lib/notes/pageNumber"
import { updateNote } from "@/lib/notes/repository"
import { parseTags } from "@/lib/tags/parseTags"
import { addNoteTags } from "@/lib/tags/repository"

import { type EditorFields, formatPageField } from "./editorForm"
import { useSynchronousWrite } from "./useSynchronousWrite"

/**
 * Each function stores the text of a field and returns false if the write failed. Invalid text
 * remains in the field and becomes its error.
 */
export interface DetailCommits {
  commitPage: () => boolean
  commitTags: () => boolean
  /** Commits both fields. */
  commitDetails: () => boolean
}

/** The page and the tags, a note's details, have no Save button. */
export function useDetailCommits(note: Note): DetailCommits {
  const { t } = useTranslation()
  const { getValues, setValue, setError } = useFormContext<EditorFields>()
  const tryWrite = useSynchronousWrite()

  function commitPage(): boolean {
    const parsedPage = parsePageNumber(getValues("page"))
    if (!parsedPage.isValid) {
      setError("page", { message: t("common.invalidPage") })
      return true
    }
    const { page } = parsedPage
    setValue("page", formatPageField(page))
    if (page === note.page) return true
    return tryWrite(database => updateNote(database, note.id, { page, pageSource: "typed" }))
  }

  function commitTags(): boolean {
    const { tags, rejectedTags } = parseTags(getValues("tagInput"))
    const isStored = tags.length === 0 || tryWrite(database => addNoteTags(database, note.id, tags))
    if (!isStored) return false
    setValue("tagInput", rejectedTags.map(tag => tag.text).join(", "))
    if (rejectedTags.length > 0) {
      setError("tagInput", { message: t(`editor.tags.${rejectedTags[0].problem}`) })
    }
    return true
  }

  function commitDetails(): boolean {
    const isPageStored = commitPage()
    const areTagsStored = commitTags()
    return isPageStored && areTagsStored
  }

  return { commitPage, commitTags, commitDetails }
}
