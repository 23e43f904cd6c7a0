const files = require("./firebase-files.cjs");

// Linked without its file, Firebase would stop the app at launch.
const platforms = Object.fromEntries(
  Object.entries(files).flatMap(([platform, file]) => (file ? [] : [[platform, null]])),
);

module.exports = {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
  },
};
