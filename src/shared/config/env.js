import { getDefaultApiUrl } from './defaultApiUrl';

/** The server's absolute URL, without a trailing slash. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL || getDefaultApiUrl()).replace(/\/+$/, '');
