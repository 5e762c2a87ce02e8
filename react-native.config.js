const { isFirebaseConfigured } = require('./plugins/firebaseFiles');

const UNLINKED = { platforms: { ios: null, android: null } };

// Firebase's native build steps fail without its config files.
module.exports = {
  dependencies: isFirebaseConfigured
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
