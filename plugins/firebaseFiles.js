/* global __dirname */
// CommonJS, because react-native.config.js is loaded without a transpiler.
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

// With only one file, prebuild fails for the other platform instead of omitting its crash reports.
const isFirebaseConfigured = Object.values(FIREBASE_FILES).some((path) =>
  existsSync(join(__dirname, '..', path)),
);

module.exports = { FIREBASE_FILES, isFirebaseConfigured };
