function readInteger(variableName, defaultValue) {
  const text = process.env[variableName] ?? String(defaultValue);
  if (!/^[1-9]\d*$/.test(text)) {
    throw new RangeError(`${variableName} must be a positive integer, received ${text}`);
  }
  return Number(text);
}

export const FAULT_SEED = readInteger('FAULT_SEED', 20270310);
export const KILL_COUNT = readInteger('KILL_COUNT', 24);

// The runs of a property share one register, so a failing input is reported without shrinking.
export const FUZZ_OPTIONS = {
  seed: FAULT_SEED,
  numRuns: readInteger('FUZZ_RUN_COUNT', 50),
  endOnFailure: true,
};
