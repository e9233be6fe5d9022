import { Command, CommanderError } from 'commander';

import { CliError } from './cliError';
import { scanCommand } from './options';
import { runScanCommand } from './scanCommand';

function fail(code: string, message: string): void {
  if (process.argv.includes('--json')) console.log(JSON.stringify({ error: code, message }));
  process.exitCode = 1;
}

new Command('odometer-checker')
  .exitOverride()
  .addCommand(scanCommand().exitOverride().action(runScanCommand))
  .parseAsync()
  .catch((error: unknown) => {
    if (error instanceof CommanderError) {
      // It has printed its own message, or the help.
      if (error.exitCode !== 0) fail('bad_arguments', error.message);
    } else if (error instanceof CliError) {
      console.error(error.message);
      fail(error.code, error.message);
    } else throw error;
  });
