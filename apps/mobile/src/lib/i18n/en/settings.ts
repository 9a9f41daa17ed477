export const settings = {
  about: {
    title: "About",
    version: "Version",
    privacyPolicy: "Privacy policy",
    linkFailed: "The page couldn't be opened. Its address is {{url}}",
    credits: {
      title: "Credits",
      recognition: "Text recognition",
      handwriting: "Handwriting samples",
      wordLists: "Word lists",
      bookData: "Book details and covers",
      typefaces: "Typefaces",
      icons: "Icons",
      framework: "Built with",
    },
    errorLog: {
      share: "Share error log",
      hint: "For a bug report. It holds no notes, titles or file names.",
      empty: "No errors have been recorded, so there is nothing to share.",
      failed: "The log couldn't be shared. Try again.",
    },
  },
  recognition: {
    title: "Recognition",
    consent: "Recognize text in photos",
    consentOn: "Page photos go to your recognition server and are not kept.",
    consentOff: "No photo leaves this device. You type your notes by hand.",
    pendingNotes_one: "Recognize {{count}} earlier note",
    pendingNotes_other: "Recognize {{count}} earlier notes",
    handwritingLanguage: "Handwriting language",
    languages: { zh: "Chinese", en: "English", mixed: "Mixed" },
  },
  appearance: {
    title: "Appearance",
    theme: "Theme",
    themes: { system: "System", light: "Light", dark: "Dark" },
    language: "Language",
    languages: { system: "System", en: "English", zh: "简体中文" },
    dailyNote: "Daily note on the shelf",
    dailyNoteHint: "One older excerpt a day, without your thought",
  },
  server: {
    title: "Server",
    notSet: "No address yet",
    address: "Server address",
    placeholder: "margent.example.com",
    hint: "This server reads your page photos and looks up books. For one on your own network, include its port, as in 192.168.1.20:8787.",
    scanned: "Nothing has been sent to this address. If it is your server, tap Save.",
    test: "Test connection",
    useDefault: "Use the default server",
    remove: "Remove this address",
    discardTitle: "Discard this address?",
    problem: {
      empty: "Enter the server's address.",
      malformed: "Enter an address like margent.example.com or 192.168.1.20:8787.",
      credentials: "Leave the user name and password out of the address.",
      insecure:
        "Start this address with https://. Plain http is only for a private IP address or a local name, such as nas.local or nas.lan.",
    },
    status: {
      connected: "Connected",
      offline: "Offline",
      unreachable: "Not reachable",
      notMargent: "Not a Margent server",
      unhealthy: "Not ready",
      wrongPath: "Wrong path",
      needsHttp: "This server uses http",
      needsHttps: "This server uses https",
      unencrypted: "This server has no https",
    },
    explanation: {
      connected: "A Margent server answered at this address.",
      offline: "Connect to Wi-Fi or mobile data, then test again.",
      unreachable:
        "Nothing answered. Check the address and port, that the server is running, and that Margent may use your local network. An https server needs a certificate that this phone trusts.",
      notMargent: "Something else answered. Check the address and port.",
      unhealthy: "The server answered with an error. Test again in a minute.",
      wrongPath:
        "The Margent server isn't at this path. Remove or correct what follows the name and port.",
      needsHttp:
        "A Margent server answers here, but not over https. Start the address with http://.",
      needsHttps:
        "A Margent server answers here, but not over http. Start the address with https://.",
      unencrypted:
        "A Margent server answers here only over plain http, which isn't safe on the internet. Set up https for it, or use its private address.",
    },
  },
} as const
