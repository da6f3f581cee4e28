// expo-secure-store has no web implementation.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
