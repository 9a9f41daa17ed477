export const backup = {
  title: "Your library",
  bookCount_one: "{{count}} book",
  bookCount_other: "{{count}} books",
  counts: "{{books}}, {{notes}}",
  noBooks: "No books yet",
  addBookFirst: "There is nothing to back up yet. Add a book first.",
  noBackup: "No backup yet. Make one to keep your notes if you lose or replace this phone.",
  lastBackup: "Last backup: {{date, datetime(dateStyle: medium)}}",
  done: "Done",
  backup: {
    action: "Back up",
    running: "Backing up your library",
    hint: "Keep Margent open. Next, choose where to save the file.",
    canceled: "Backup canceled",
    failed: "No backup was made",
  },
  ready: {
    title: "Your backup is ready",
    message: "Keep it somewhere other than this phone, such as a cloud drive or a computer.",
    save: "Save file",
  },
  shared: {
    title: "Is the backup saved?",
    message: "Margent can't tell whether the file arrived. Check where you sent it.",
    confirm: "Yes, it's saved",
    deny: "Not yet",
  },
  saved: "Backup saved",
  restore: {
    action: "Restore from a backup",
    running: "Restoring your backup",
    hint: "Keep Margent open. Your library changes only after the whole backup is checked.",
    canceled: "Restore canceled. Your library is unchanged.",
    failed: "Nothing was restored",
  },
  missingFiles: {
    title_one: "Backed up without {{count}} image",
    title_other: "Backed up without {{count}} images",
    message:
      "Images that are no longer on this phone were left out. The backup has all your notes and every other image.",
  },
  summary: {
    title: "Backup restored",
    addedBookCount_one: "{{count}} book added",
    addedBookCount_other: "{{count}} books added",
    addedNoteCount_one: "{{count}} note added",
    addedNoteCount_other: "{{count}} notes added",
    updatedBookCount_one: "{{count}} book updated",
    updatedBookCount_other: "{{count}} books updated",
    updatedNoteCount_one: "{{count}} note updated",
    updatedNoteCount_other: "{{count}} notes updated",
    mergedNoteCount_one: "{{count}} note merged into another",
    mergedNoteCount_other: "{{count}} notes merged into others",
    conflicts_one:
      "{{count}} note has two versions of its text. Both are kept until you choose. It's in:",
    conflicts_other:
      "{{count}} notes have two versions of their text. Both are kept until you choose. They're in:",
    overruled: {
      heading: "This phone keeps its own version of these details. The backup has:",
      title: "{{title}}: the title “{{value}}”",
      author: "{{title}}: the author “{{value}}”",
      cover: "{{title}}: another cover photo",
      page: "{{title}}: {{value}} instead of {{page}}",
      book: "{{title}}, {{page}}: this note in {{value, quoted}}",
    },
    more: "{{hiddenCount}} more",
    openConflict_one: "Open the note",
    openConflict_other: "Open the first note",
  },
  unchanged: {
    title: "Your library is up to date",
    message: "This backup is intact, and you already have everything in it, or a newer version.",
  },
  failure: "{{reason}} Your library is unchanged.",
  errors: {
    notBackup: "This file isn't a Margent backup. Choose the .zip file that Back up made.",
    truncated: "This backup is incomplete. Download or copy it again, then try once more.",
    corrupt: "This backup is damaged. Try another copy of it, or an earlier backup.",
    unsupportedZip:
      "This zip has a password, or compression that Margent can't read. Choose the original backup, or zip it again with standard settings.",
    newerVersion:
      "This backup comes from a newer version of Margent. Update the app, then try again.",
    unsafePath:
      "This zip has files that point outside it, so it isn't safe. Choose the original backup.",
    backupTooLarge:
      "This file unpacks to more than a backup can hold: 32 GB in all, or 100 MB in one file of notes.",
    libraryTooLarge:
      "One backup holds up to 32 GB and 150,000 files. Remove photos you no longer need, then try again.",
    diskFull: "Your phone doesn't have enough free space. Free some, then try again.",
    unknown:
      "A file couldn't be read or written. Check that your phone has free space, then try again.",
  },
} as const
