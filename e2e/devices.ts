export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 740 };
export const DESKTOP = { width: 1280, height: 800 };

/** Leads to loopback in the test browser, which treats it as it does a plain HTTP address on a LAN. */
export const LAN_HOST = "wiki.lan.test";
