export const notes = {
  capture: "Capture",
  importPhotos: "Import photos",
  typeNote: "Type a note",
  shortLabels: { type: "Type", import: "Import", scan: "Scan" },
  empty: {
    title: "No notes yet — photograph a page",
    message: "Lay the book flat and get the whole page in the photo, margins included.",
  },
  select: "Select",
  selectAll: "Select all",
  selectNone: "Select none",
  selectedCount: "{{selectedCount}} selected",
  delete: {
    question_one: "Delete {{count}} note?",
    question_other: "Delete {{count}} notes?",
    message: "The text and photos are removed from this phone. Your vault files stay as they are.",
    done_one: "{{count}} note deleted",
    done_other: "{{count}} notes deleted",
  },
  move: {
    action: "Move",
    title: "Move to another book",
    noOtherBook: "This is your only book. Add another one on the bookshelf first.",
    done: "Moved to “{{title}}”",
  },
  merge: {
    action: "Merge",
    question: "Merge {{noteCount}} notes into one?",
    message: "Their text is joined in page order. All tags and photos are kept.",
    done: "Notes merged",
    tooFewNotes: "Select at least two notes to merge.",
    tooManyImages: "A note holds up to {{limit}} photos, and these notes have more.",
    unrecognizedNote:
      "One of these notes hasn't been recognized. Run recognition or type its text, then merge.",
    unfinishedJob: "One of these notes is still being recognized. Merge them when it's done.",
  },
} as const
