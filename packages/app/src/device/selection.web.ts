export function selectedText(): string {
  return getSelection()?.toString() ?? "";
}
