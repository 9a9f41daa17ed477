export const guide = {
  title: "Guide",
  open: "Read the guide",
  notice: {
    noServer: {
      title: "Recognition needs a server",
      message: "You run it on your own computer. Until then, you can type your notes.",
    },
    hasServer: {
      title: "A server reads your photos",
      message: "This app uses {{server}}, and asks before it sends the first one.",
    },
  },
  recognition: {
    title: "What recognition needs",
    noServer:
      "Your notes stay on this phone, but reading a photo takes a Margent server. It keeps nothing, and gets no photo until you allow it. Without one, you type the text yourself. To run one:",
    hasServer:
      "Your notes stay on this phone. Photos are read by the server at {{server}}, which keeps nothing and gets no photo until you allow it. A page that you capture offline is read once you are back online.",
    change: "Change the server",
  },
  server: {
    title: "Run your own server",
    computer:
      "Use a Linux computer or a Mac with Apple silicon, on the same Wi-Fi as this phone, with Node.js and Margent's source code.",
    start: "Start the server in that folder. The first start downloads its models.",
    scan: "Scan the QR code that it prints, and save the address.",
  },
  note: {
    title: "From page to note",
    capture:
      "Mark a passage and write beside it. Tap Capture and photograph the whole page, margins included.",
    confirm: "Margent selects what you marked. Tap or paint to change it, then confirm.",
    correct: "Open the note to correct it. Yellow holds the author's words, and blue yours.",
    export:
      "Share a passage, export your notes as Markdown, or append them to a vault such as Obsidian's.",
  },
  sample: {
    open: "See a sample note",
    title: "Your shelf has a sample note",
    message: "It stays out of your vault.",
    remove: "Remove sample",
    removeShort: "Remove",
    removeQuestion: "Remove the sample note?",
    removeMessage: "Changes that you made to it go with it. Your own notes stay.",
    removed: "Sample removed",
  },
} as const
