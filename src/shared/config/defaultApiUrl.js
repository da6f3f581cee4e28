export function getDefaultApiUrl() {
  throw new Error('EXPO_PUBLIC_API_URL is required in an iOS or Android build.');
}
