export const vault = {
  title: "Vault",
  introduction:
    "Notes are added to the end of a Markdown file, such as one in your Obsidian vault.",
  defaultFile: "Default file",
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
  appendNew_one: "Append {{count}} new note",
  appendNew_other: "Append {{count}} new notes",
  appendsTo: "Adds to the end of {{fileName}}",
  appendsAfterChoice: "You choose the file next",
  appended_one: "{{count}} note appended to {{fileName}}",
  appended_other: "{{count}} notes appended to {{fileName}}",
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
  },
} as const
