import {SetupError} from '../backend/SetupError.mjs';

/** Runs `main`, and reports a SetupError without its stack trace. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
}
