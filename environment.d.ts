// Expo types every other variable as `any`. docs/release.md and development.md describe these.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_SUPPORT_URL?: string;
    APP_LINK_HOST?: string;
    GOOGLE_SERVICES_JSON?: string;
    GOOGLE_SERVICES_PLIST?: string;
    CHROMIUM_PATH?: string;
    PATH?: string;
    PORT?: string;
    RCT_METRO_PORT?: string;
  }
}
