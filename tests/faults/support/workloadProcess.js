import fs from 'node:fs';
import { openRegister } from '../../../src/services/register';
import { createPersistentPlatform, runStep } from './steps';
import { interceptStorageCalls } from './storageCalls';

// The child process. It runs `steps` on the register in `directory` and prints one event per line.
// It waits for the parent on both sides of the storage call `targetCallIndex`, so however the two
// processes are scheduled, a kill lands just before, inside or just after that call.

const { directory, steps, targetCallIndex } = JSON.parse(fs.readFileSync(process.argv[2], 'utf8'));

const STDIN = 0;
const STDOUT = 1;

const printEvent = (event) => fs.writeSync(STDOUT, `${event}\n`);
const waitForParent = () => fs.readSync(STDIN, Buffer.alloc(1));

async function runTargetCall(runCall) {
  printEvent('paused');
  waitForParent();
  printEvent('callStarted');
  await runCall();
  printEvent('callReturned');
  waitForParent();
  throw new Error('the parent closed stdin without killing this process');
}

async function runWorkload() {
  const platform = createPersistentPlatform(directory);
  let isLaunched = false;
  let callIndex = -1;
  interceptStorageCalls(platform, (_kind, runCall) => {
    if (isLaunched) callIndex += 1;
    return callIndex === targetCallIndex ? runTargetCall(runCall) : runCall();
  });

  const context = await openRegister(platform);
  isLaunched = true;
  printEvent('launched');
  for (const stepIndex of steps.keys()) {
    await runStep(context, steps, stepIndex);
    printEvent('acknowledged');
  }
}

runWorkload().catch((error) => printEvent(`rejected: ${error.message}`));
