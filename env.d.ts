// Expo types every variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_SUPPORT_URL?: string;
  }
}
