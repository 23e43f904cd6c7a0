/** A phone's styles need no preparing. */
export function prepareWhenIdle(_sheet: object): void {}
