export const RECOVERY_STRINGS = {
  title: 'حدث خلل غير متوقع',
  message: 'نعتذر عن ذلك. رادارك وإشعاراتك محفوظة، ويمكنك المتابعة من صفحة العروض.',
  restart: 'العودة إلى العروض',
} as const;
