/* react-native-web ignores `thumbColor` while a switch is on. A phone applies it in both states. */
div:has(+ input[role="switch"]) {
  background-color: var(--color-success-label) !important;
}

/* A phone's text input has no focus ring, and a multiline one grows with its text. */
#root input,
#root textarea {
  outline: 0 solid;
}

#root textarea {
  field-sizing: content;
  resize: none;
}
