// A phone has no arrow keys; the web twin does the work.

export function useMenuKeys(): void {}
