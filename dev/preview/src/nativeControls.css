/* react-native-web ignores `thumbColor` while a switch is on. A phone applies it in both states. */
div:has(+ input[role="switch"]) {
  background-color: var(--color-success-label) !important;
}
