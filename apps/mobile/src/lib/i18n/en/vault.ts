export const vault = {
  title: "Vault",
  introduction:
    "Notes are added to the end of a Markdown file. Choose a folder or a file in your Obsidian vault.",
  defaultFile: "Default file",
  defaultFilePurpose: "One file for all books",
  replacesDirectory: "One file instead of the folder",
  noFile: "No file chosen",
  usesDefaultFile: "Uses the default file",
  writtenToday: "written today",
  writtenOn: "written {{date, datetime(dateStyle: medium)}}",
  allBooks: "All {{bookCount}} books",
  bookFiles: "A file for each book",
  chooseFile: "Choose file",
  chooseFileFor: "Choose file: {{title}}",
  working: "Working on the file",
  testAppend: "Test append",
  testAppended: "Test line added to {{fileName}}",
  removeChoice: "Stop using this file",
  choiceRemoved: "Choice removed. The file stays as it is.",
  notMarkdown: "Choose a Markdown file. Its name ends in .md or .markdown.",
  pickFailed: "Margent can't get lasting permission to write to that file. Choose another one.",
  append: "Append to vault",
  appending: "Appending…",
  appendNewShort_one: "Append {{count}} new",
  appendNewShort_other: "Append {{count}} new",
  appendNew_one: "Append {{count}} new note",
  appendNew_other: "Append {{count}} new notes",
  appendsTo: "Adds to the end of {{fileName}}",
  appendsAfterChoice: "You choose the file next",
  appended_one: "{{count}} note appended to {{fileName}}",
  appended_other: "{{count}} notes appended to {{fileName}}",
  directory: {
    title: "Folder",
    purpose: "A file for each book",
    inUse: "a file for each book",
    replacesFile: "A file for each book instead",
    choose: "Choose folder",
    remove: "Stop using this folder",
    removed: "Choice removed. The folder stays as it is.",
    getsFile: "Gets a file in the folder",
    appendsTo: "Adds to this book's file in {{directoryName}}",
    createFile: "Create a new file",
    unsupported: "Choose a folder in your phone's storage. In the picker's menu, tap your phone.",
    pickFailed: "Margent can't get lasting permission for that folder. Choose another one.",
    offer: {
      title: "Choose a folder in your vault",
      message: "Each book gets a Markdown file there, and new notes are added to its end.",
      skip: "Only books that have a file",
    },
    missing: {
      title_one: "{{count}} book's file isn't in the folder {{directoryName}}",
      title_other: "{{count}} books' files aren't in the folder {{directoryName}}",
      message_one:
        "If you move it here, or it is still syncing, Margent continues it. A new file gets only new notes.",
      message_other:
        "If you move them here, or they are still syncing, Margent continues them. New files get only new notes.",
      create_one: "Start a new file here",
      create_other: "Start new files here",
      keep_one: "Wait for the old file",
      keep_other: "Wait for the old files",
    },
  },
  all: {
    summary_one: "{{count}} new note in {{books}}",
    summary_other: "{{count}} new notes in {{books}}",
    bookCount_one: "{{count}} book",
    bookCount_other: "{{count}} books",
    append: "Append all",
    running: "Appending to your vault",
    progress: "{{number}} of {{bookCount}}",
    stop: "Stop",
    appended_one: "{{count}} note appended to {{fileCount}} files",
    appended_other: "{{count}} notes appended to {{fileCount}} files",
    createFiles: "Create {{fileCount}} new files",
    failed: {
      title_one: "{{count}} book wasn't appended",
      title_other: "{{count}} books weren't appended",
      hint_one: "Tap the book to see what you can do.",
      hint_other: "Tap a book to see what you can do.",
    },
  },
  unavailable: {
    title: "Appending needs the installed app",
    message: "Expo Go can't keep access to your vault. You can share your notes as a file instead.",
  },
  unfinished: {
    title_one: "{{count}} note is still being recognized",
    title_other: "{{count}} notes are still being recognized",
    message: "Text that arrives later won't be in the file.",
    confirm: "Append anyway",
  },
  conflicts: {
    title_one: "{{count}} note has two versions of its text",
    title_other: "{{count}} notes have two versions of their text",
    message: "The backup's version won't be in the file. To choose first, open the note.",
  },
  repeated: {
    title_one: "{{count}} note was appended before",
    title_other: "{{count}} notes were appended before",
    message: "Appending a note again adds a second copy. The first stays as it is.",
    onlyNew_one: "Append only the new note",
    onlyNew_other: "Append only the {{count}} new notes",
    allAgain: "Append all again",
    again: "Append again",
  },
  unconfirmed: {
    title: "An earlier append was interrupted",
    message_one: "{{count}} note may already be in {{fileName}}. Check the file, then choose.",
    message_other: "{{count}} notes may already be in {{fileName}}. Check the file, then choose.",
    complete: "It's all in the file",
  },
  failures: {
    accessLost: {
      title: "Choose the file again",
      message: "Margent can't write to {{fileName}}. It may be moved, deleted or read-only.",
    },
    notUtf8: {
      title: "The file isn't saved as UTF-8",
      message:
        "{{fileName}} uses UTF-16 or another encoding that would garble your notes. Save it as UTF-8, or choose another file.",
    },
    tooLarge: {
      title: "The file is too large",
      message: "{{fileName}} is larger than {{limit}} MB. Choose another file.",
    },
    writeFailed: {
      title: "The last write didn't finish",
      message:
        "Writing to {{fileName}} stopped early. Check that your phone has free space, then try again. Nothing is added twice.",
    },
    notDownloaded: {
      title: "Not downloaded to this phone",
      message:
        "{{fileName}} is only in the cloud right now. Check your connection, then try again.",
    },
    fileMissing: {
      title: "The file is missing",
      message:
        "{{fileName}} isn't in the folder {{directoryName}}. If you moved or renamed it, choose it. A new file won't have the earlier notes.",
    },
    createFailed: {
      title: "The file couldn't be created",
      message:
        "Margent can't add a file to the folder {{directoryName}}. It may be read-only, or your phone may be out of space.",
    },
    directoryLost: {
      title: "Choose the folder again",
      message:
        "Margent can't open the folder {{directoryName}}. It may be moved, renamed or deleted.",
    },
  },
} as const
