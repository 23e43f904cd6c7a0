export function setWindowTitle(title: string): void {
  document.title = title;
}

export function setWindowLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function windowOrigin(): string | null {
  return location.origin;
}

/** The end of the address from its "#", if it has one. */
export function windowFragment(): string {
  return location.hash;
}
