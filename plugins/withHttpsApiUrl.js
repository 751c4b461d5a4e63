/**
 * Fails a release build whose API URL is not HTTPS, because passwords and
 * tokens travel to it. Expo sets NODE_ENV to "production" for release bundles.
 */
module.exports = function withHttpsApiUrl(config) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const isHttps = URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:';
  if (process.env.NODE_ENV === 'production' && !isHttps) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}", expected an https:// URL for a release build`,
    );
  }
  return config;
};
