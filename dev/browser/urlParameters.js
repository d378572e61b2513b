/** Reads a URL parameter and removes it from the address, so that a reload does not repeat it. */
export function consumeUrlParameter(name) {
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
  return value;
}
