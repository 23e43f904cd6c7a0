/** The long form runs more rounds and checks times too, so it wants a quiet machine. */
export const IS_FULL_FORM = process.env.FULL_FORM === "1";

/** For `vi.waitFor`: only bounds a hang. */
export const PATIENTLY = { timeout: 90_000, interval: 50 };
