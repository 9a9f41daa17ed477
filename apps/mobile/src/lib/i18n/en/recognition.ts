export const recognition = {
  notNow: "Not now",
  consent: {
    title: "Recognize text in your photos?",
    message:
      "To read your highlights and handwriting, Margent sends each page photo, the area you marked and a random install ID to {{server}}. Nothing is kept there.\n\nYou can also type your notes by hand, and change your answer in Settings.",
    allow: "Allow recognition",
  },
  noServer: {
    title: "No recognition server yet",
    message:
      "Margent needs a server to read the text in your photos. Add its address in Settings, or type your notes by hand.",
    open: "Open Settings",
  },
  pendingNotes: {
    title_one: "Recognize {{count}} earlier note?",
    title_other: "Recognize {{count}} earlier notes?",
    message_one: "Its photo will be sent to your server. Anything you typed stays as it is.",
    message_other: "Their photos will be sent to your server. Anything you typed stays as it is.",
    recognize_one: "Recognize {{count}} note",
    recognize_other: "Recognize {{count}} notes",
  },
  status: {
    recognizing: "Recognizing",
    waiting: "Waiting for connection",
    suggestion: "Recognized text to review",
    unsaved: "Unsaved changes",
    changed: "Changed since append",
    appended: "Done · in vault",
    notRecognized: "Not recognized",
    noText: "No text",
    done: "Done",
  },
  failure: {
    unreachable: "Failed · server not reachable",
    timeout: "Failed · server took too long",
    notMargent: "Failed · server not on this network",
    serverError: "Failed · server had a problem",
    invalidInput: "Failed · photo couldn't be read",
    rateLimited: "Failed · too many pages at once",
    refused: "Failed · check the server address",
    missingFile: "Failed · photo or area is missing",
    storageError: "Failed · check your phone's storage",
    unknown: "Recognition failed",
  },
  emptyResult: {
    excerpt: "No text found in this area",
    thought: "No handwriting found",
    detect: "No highlights found",
  },
  failedNotes_one: "{{count}} note couldn't be recognized",
  failedNotes_other: "{{count}} notes couldn't be recognized",
  retryAll: "Retry all",
} as const
