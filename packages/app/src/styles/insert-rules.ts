// A phone has no style sheets; the web twin does the work.

export function insertRulesSingly(): void {}
