// A phone's screen reader keeps its own place; the web twin does the work.

export function useFocusReturn(): void {}
