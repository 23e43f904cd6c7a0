const { existsSync } = require("node:fs");
const path = require("node:path");

/**
 * @param {string} name
 * @returns {string | undefined}
 */
function ifPresent(name) {
  return existsSync(path.join(__dirname, name)) ? `./${name}` : undefined;
}

/** A platform gets Firebase only where its file from the Firebase console is in this folder. */
module.exports = {
  android: ifPresent("google-services.json"),
  ios: ifPresent("GoogleService-Info.plist"),
};
