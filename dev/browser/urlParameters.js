import { Platform } from 'react-native';

/** Reads a URL parameter and removes it from the address, so that a reload does not repeat it. */
function consumeUrlParameter(name) {
  if (Platform.OS !== 'web') return null;
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
  return value;
}

export const urlParameters = {
  billing: consumeUrlParameter('billing'),
  biometrics: consumeUrlParameter('biometrics'),
  camera: consumeUrlParameter('camera'),
  scenario: consumeUrlParameter('scenario'),
};
