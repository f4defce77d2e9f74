import Config from 'react-native-config';

/** The settings fixed at build time. A release talks only over https, and so over wss. */
export const readAppConfig = () => {
  const apiUrl = (Config.API_URL ?? '').replace(/\/+$/, '');
  if (!(__DEV__ ? /^https?:\/\/./ : /^https:\/\/./).test(apiUrl)) {
    throw new Error('Set API_URL in .env to the server’s https address, then build again.');
  }
  return { apiUrl, hasMapsKey: Boolean(Config.GOOGLE_MAPS_API_KEY) };
};
