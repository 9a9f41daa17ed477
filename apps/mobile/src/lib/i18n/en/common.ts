export const common = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  delete: "Delete",
  discard: "Discard",
  edit: "Edit",
  moreOptions: "More options",
  save: "Save",
  tryAgain: "Try again",
  page: "p. {{page}}",
  noPage: "No page",
  invalidPage: "Enter a page from 1 to 9999, or one like xiv or 12-13.",
  noteCount_one: "{{count}} note",
  noteCount_other: "{{count}} notes",
  writeFailed: "That couldn't be saved. Check that your phone has free space, then try again.",
  tabs: { bookshelf: "Bookshelf", search: "Search", settings: "Settings" },
  screenError: {
    title: "This screen ran into a problem",
    message: "Your books and notes are safe.",
  },
  databaseError: {
    title: "Your library couldn't be opened",
    message:
      "Nothing was changed or deleted. Free some space on your phone and try again. Don't uninstall Margent: that would remove your notes.",
  },
  databaseTooNew: {
    title: "Update Margent to open your library",
    message: "It was saved by a newer version of the app. Nothing was changed or deleted.",
  },
} as const
