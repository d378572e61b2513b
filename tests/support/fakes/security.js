/** Returns fakes of the `keyStore`, `biometrics` and `privacy` adapters. */
export function createFakeSecurityAdapters() {
  let storedKeyHex = null;
  return {
    keyStore: {
      readKey: async () => storedKeyHex,
      async writeKey(keyHex) {
        storedKeyHex = keyHex;
      },
      async deleteKey() {
        storedKeyHex = null;
      },
    },
    biometrics: { isAvailable: async () => false },
    privacy: { hideAppSwitcherSnapshot: async () => {}, showAppSwitcherSnapshot: async () => {} },
  };
}
