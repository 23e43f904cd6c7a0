export function setWindowTitle(title: string): void {
  document.title = title;
}

export function setWindowLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function windowOrigin(): string | null {
  return location.origin;
}
