// A phone doesn't tell an app what is selected, so there the text is copied and pasted.

export function selectedText(): string {
  return "";
}
