import { type ComponentType, type ReactElement } from 'react';
import { I18nManager, Platform, StyleSheet, View } from 'react-native';

// A phone gets RTL from the expo-localization plugin. react-native-web has no such setting.
const isBrowser = Platform.OS === 'web';

if (isBrowser) {
  I18nManager.isRTL = true;
  // Modals are portals, which are outside the root view in the DOM.
  document.documentElement.dir = 'rtl';
  document.documentElement.lang = 'ar';
}

/** react-native-web resolves start and end styles from the nearest `dir` prop. */
export function withBrowserRtl(App: ComponentType): ComponentType {
  if (!isBrowser) return App;

  return function RtlApp(): ReactElement {
    return (
      <View {...{ dir: 'rtl' }} style={styles.root}>
        <App />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
