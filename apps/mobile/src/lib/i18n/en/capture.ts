export const capture = {
  cameraFailed: "The camera couldn't be opened. Try again, or choose a photo from your library.",
  libraryFailed: "Your photos couldn't be opened. Try again.",
  recoveryFailed: "Your last photo couldn't be recovered. Please take it again.",
  interrupted: {
    title_one: "Unsaved photo for “{{bookTitle}}”",
    title_other: "{{count}} unsaved photos for “{{bookTitle}}”",
    message_one: "Margent closed before this photo became a note.",
    message_other: "Margent closed before these photos became notes.",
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
    partlyFailed_one:
      "{{importedCount}} of {{total}} photos imported. Photo {{positions}} couldn't be read or saved.",
    partlyFailed_other:
      "{{importedCount}} of {{total}} photos imported. Photos {{positions}} couldn't be read or saved.",
    failed: "None of the photos could be imported. Check that your phone has free space.",
  },
} as const
