import net from 'node:net';
import { registerCleanup } from './cleanup';

const NETWORK_APIS = [
  [globalThis, 'fetch'],
  [globalThis, 'XMLHttpRequest'],
  [globalThis, 'WebSocket'],
  [net.Socket.prototype, 'connect'],
];

/** Makes each network API throw until the test ends. The returned array receives each attempt. */
export function disableNetwork() {
  const attemptedApiNames = [];
  for (const [owner, name] of NETWORK_APIS) {
    const originalApi = owner[name];
    owner[name] = function rejectRequest() {
      attemptedApiNames.push(name);
      throw new TypeError(`${name} was called while the network is disabled`);
    };
    registerCleanup(() => {
      owner[name] = originalApi;
    });
  }
  return attemptedApiNames;
}
