function createFakeKeyStore() {
  let storedValue = null;
  return {
    readKey: async () => storedValue,
    async writeKey(value) {
      storedValue = value;
    },
    async deleteKey() {
      storedValue = null;
    },
  };
}

/** A device without biometrics or a lock until `isEnrolled` or `isDeviceLockSet` is turned on. */
function createFakeBiometrics() {
  const biometrics = {
    isEnrolled: false,
    isDeviceLockSet: false,
    isOwnerRecognized: true,
    isAvailable: async () => biometrics.isEnrolled,
    hasDeviceLock: async () => biometrics.isDeviceLockSet,
    authenticateWithBiometrics: async () => biometrics.isEnrolled && biometrics.isOwnerRecognized,
    authenticateWithDeviceLock: async () => biometrics.isOwnerRecognized,
  };
  return biometrics;
}

function createFakePrivacy() {
  const privacy = {
    isSnapshotHidden: false,
    async hideAppSwitcherSnapshot() {
      privacy.isSnapshotHidden = true;
    },
    async showAppSwitcherSnapshot() {
      privacy.isSnapshotHidden = false;
    },
  };
  return privacy;
}

/** Returns fakes of the `keyStore`, `biometrics` and `privacy` adapters. */
export function createFakeSecurityAdapters() {
  return {
    keyStore: createFakeKeyStore(),
    biometrics: createFakeBiometrics(),
    privacy: createFakePrivacy(),
  };
}
