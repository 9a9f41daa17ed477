type PickerModule = typeof import("@react-native-documents/picker")

/** Calls `openDialog` with the picker module. Returns null if its dialog is canceled. */
export async function runPickerDialog<Result>(
  openDialog: (picker: PickerModule) => Promise<Result>
): Promise<Result | null> {
  // Loaded on demand, because importing it throws in Expo Go.
  const picker = await import("@react-native-documents/picker")
  try {
    return await openDialog(picker)
  } catch (error) {
    const errorCode = picker.isErrorWithCode(error) ? error.code : null
    if (errorCode === picker.errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}
