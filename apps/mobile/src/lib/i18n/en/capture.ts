export const capture = {
  cameraFailed: "The camera couldn't be opened. Try again, or choose a photo from your library.",
  libraryFailed: "Your photos couldn't be opened. Try again.",
  recoveryFailed: "Your last photo couldn't be recovered. Please take it again.",
  noSpace: "Your phone has no space for another photo. Free some, then try again.",
  unwritable: {
    title_one: "A photo couldn't be saved",
    title_other: "{{count}} photos couldn't be saved",
    message_one:
      "Your phone may be out of space. Free some, then try again. Margent keeps the photo until you discard it.",
    message_other:
      "Your phone may be out of space. Free some, then try again. Margent keeps the photos until you discard them.",
  },
  unreadable: {
    title_one: "That photo couldn't be read",
    title_other: "{{count}} photos couldn't be read",
    titleInBatch_one: "Photo {{positions}} couldn't be read",
    titleInBatch_other: "Photos {{positions}} couldn't be read",
    message_one: "It may be damaged, or in a format that this phone can't open.",
    message_other: "They may be damaged, or in a format that this phone can't open.",
  },
  unsaved: {
    title_one: "Unsaved photo for {{bookTitle, quoted}}",
    title_other: "{{count}} unsaved photos for {{bookTitle, quoted}}",
    newBookTitle: "Unsaved photo for a new book",
    page_one: "This photo hasn't become a note yet.",
    page_other: "These photos haven't become notes yet.",
    addition_one: "This photo hasn't been added to its note yet.",
    addition_other: "These photos haven't been added to their note yet.",
    cover_one: "This photo hasn't been saved as the cover yet.",
    cover_other: "The latest of these photos hasn't been saved as the cover yet.",
    resume: "Continue",
    discard: "Discard",
    later: "Ask me next time",
  },
  denied: {
    title: "Margent can't use the camera",
    message:
      "Camera access is turned off. Allow it in Settings to photograph pages, or choose a photo you already have.",
    openSettings: "Open Settings",
    chooseFromLibrary: "Choose from library",
  },
  noteSaved: "Note saved",
  notesSaved_one: "{{count}} note saved",
  notesSaved_other: "{{count}} notes saved",
  nextPage: "Next page",
  import: {
    title: "Import {{photoCount}} photos",
    message: "Each photo becomes one note. You can change a note's excerpt area later.",
    useDetected: "Use detected highlights for all",
    reviewEach: "Review each photo",
    progress: "Importing photo {{position}} of {{total}}",
  },
} as const
