export const search = {
  label: "Search notes",
  placeholder: "Words, tags, titles, authors",
  clear: "Clear search",
  recentNotes: "Recent notes",
  resultCount_one: "{{count}} note found",
  resultCount_other: "{{count}} notes found",
  noResults: {
    title: "No notes found",
    wordHint: "Check the spelling, or try fewer words.",
    tagHint: "Try fewer words, or switch off a filter.",
  },
  noStars: {
    title: "No starred notes yet",
    message: "Tap the star on a note, or in a book's Read view, to find it here.",
  },
  noNotes: {
    title: "Nothing to search yet",
    message: "Once you have notes, find any of them here by a word you remember.",
  },
} as const
