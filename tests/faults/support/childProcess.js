import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { build, stop } from 'esbuild';

const ULIMIT_BLOCK_BYTE_COUNT = 512;

let bundlePath;

/** Bundles workloadProcess.js once for a test file, so that no spawn transpiles it. */
export async function createChildBundle() {
  bundlePath = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'rollside-')), 'child.cjs');
  const sqlcipherPath = require.resolve('@signalapp/sqlcipher');
  await build({
    entryPoints: [require.resolve('./workloadProcess')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    alias: { '@signalapp/sqlcipher': sqlcipherPath },
    external: [sqlcipherPath],
  });
  await stop();
}

export function deleteChildBundle() {
  fs.rmSync(path.dirname(bundlePath), { recursive: true });
}

function writeOptionsFile(options) {
  const filePath = path.join(options.directory, 'options.json');
  fs.writeFileSync(filePath, JSON.stringify(options));
  return filePath;
}

async function runChild([command, ...parameters], onEvent = () => {}) {
  // Node's own variables, such as NODE_EXTRA_CA_CERTS, would slow down every start.
  const env = { PATH: process.env.PATH, TZ: process.env.TZ };
  const child = spawn(command, parameters, { env, stdio: ['pipe', 'pipe', 'inherit'] });
  const events = [];
  createInterface({ input: child.stdout }).on('line', (event) => {
    events.push(event);
    onEvent(event, child);
  });
  const [, signal] = await once(child, 'close');
  const acknowledgedCount = events.filter((event) => event === 'acknowledged').length;
  return { signal, events, acknowledgedCount };
}

// Unlike a timer, this resolves fractions of a millisecond.
function blockThread(durationMs) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

/** Runs `steps` in a child, and kills it `delayMs` after letting it start `targetCallIndex`. */
export function runUntilKilled({ delayMs, ...options }) {
  return runChild([process.execPath, bundlePath, writeOptionsFile(options)], (event, child) => {
    if (event !== 'paused') return;
    child.stdin.write('\n');
    blockThread(delayMs);
    child.kill('SIGKILL');
  });
}

/** Runs `steps` in a child for which the kernel refuses to write past `maxFileByteCount`. */
export function runWithFileSizeLimit({ maxFileByteCount, ...options }) {
  const script = `ulimit -f ${Math.ceil(maxFileByteCount / ULIMIT_BLOCK_BYTE_COUNT)} && exec "$@"`;
  const command = [process.execPath, bundlePath, writeOptionsFile(options)];
  return runChild(['sh', '-c', script, 'sh', ...command]);
}
