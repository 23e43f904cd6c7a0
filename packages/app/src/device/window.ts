// Only a browser has a title bar and an origin; the web twin does the work.

export function setWindowTitle(_title: string): void {}

export function setWindowLanguage(_language: string): void {}

export function windowOrigin(): string | null {
  return null;
}

export function windowFragment(): string {
  return "";
}
