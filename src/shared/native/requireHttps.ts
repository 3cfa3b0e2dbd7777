// React Native's URL class accepts any text, so it cannot do this check.
const HTTPS_ADDRESS = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

/** Gives the address with no closing slash, ready for a route's path. */
export const requireHttps = (apiUrl = ''): string => {
  const address = apiUrl.trim().replace(/\/+$/, '');
  if (!HTTPS_ADDRESS.test(address)) {
    throw new Error(
      `API_URL must be an address such as https://api.example.com, but it is "${apiUrl}". Set it in .env and build again.`,
    );
  }
  return address;
};
