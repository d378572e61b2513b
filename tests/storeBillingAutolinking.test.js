import { execFileSync } from 'node:child_process';

/** Returns what the native build for `platformName` would link for modules/store-billing. */
function resolveStoreBillingModule(platformName) {
  const output = execFileSync('npx', [
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    platformName,
    '--json',
  ]);
  return JSON.parse(output).modules.find(({ packageName }) => packageName === 'store-billing');
}

test('links the pod and the Swift module on iOS', () => {
  expect(resolveStoreBillingModule('apple')).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  });
});

test('links the Gradle project and the Kotlin module on Android', () => {
  expect(resolveStoreBillingModule('android').projects).toMatchObject([
    {
      name: 'store-billing',
      modules: [{ classifier: 'app.rollside.storebilling.StoreBillingModule' }],
    },
  ]);
});
