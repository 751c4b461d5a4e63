/**
 * The server's base URL. Expo inlines the variable when it bundles the app;
 * plugins/withHttpsApiUrl.js refuses a release build without an HTTPS value.
 */
export const API_URL = process.env.EXPO_PUBLIC_API_URL;
