// Crashlytics' iOS build phase needs GoogleService-Info.plist, so a build without Firebase
// settings does not link Firebase at all.
const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_JSON
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
