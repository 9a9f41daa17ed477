export const camera = {
  starting: "Starting the camera",
  torchOn: "Turn the light on",
  torchOff: "Turn the light off",
  denied: {
    title: "Margent can't use the camera",
    message: "Camera access is turned off. Allow it in Settings, then come back.",
  },
  failed: {
    title: "The camera isn't available",
    message: "Another app may be using it. Close that app, then try again.",
  },
  scan: {
    label: "Scan",
    action: "Scan pages",
    hint: "Include the margins",
    empty: "One tap for each marked page. Tap Done after the last.",
    shutter: "Take photo",
    taking: "Taking the photo",
    photo: "Photo {{position}}",
    photoFailed: "That page wasn't photographed. Take it again.",
    retake: "Retake",
    retakeLast: "Retake last",
    cancelRetake: "Cancel retake",
    retakeHint: "Take that page again",
    done: "Done",
    doneWithCount: "Done · {{photoCount}}",
    continue: "Keep scanning",
    discardTitle_one: "Discard this photo?",
    discardTitle_other: "Discard {{count}} photos?",
  },
  server: {
    action: "Scan the QR code",
    hint: "Point the camera at the code that your server shows when it starts.",
    rejectionHint:
      "That code isn't a server address that Margent can use. Scan the one that your server shows when it starts.",
  },
  isbn: {
    action: "Scan the barcode",
    hint: "Point the camera at the barcode on the back cover.",
    rejectionHint: "That barcode isn't an ISBN. Look for one that starts with 978 or 979.",
  },
} as const
