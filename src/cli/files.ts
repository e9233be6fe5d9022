import { accessSync, constants, existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Locale } from '../i18n/locale';
import { MAX_LOG_FILE_BYTES } from '../scan/scanLog';
import { CliError } from './cliError';

function explained<T>(
  key: 'cannotRead' | 'cannotWrite',
  file: string,
  { t }: Locale,
  action: () => T,
): T {
  try {
    return action();
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new CliError(
      key === 'cannotRead' ? 'bad_file' : 'cannot_write',
      t(`terminal.${key}`, { file, cause }),
    );
  }
}

export function readJson(file: string, locale: Locale): unknown {
  if (explained('cannotRead', file, locale, () => statSync(file).size) > MAX_LOG_FILE_BYTES) {
    throw new CliError('bad_file', locale.t('terminal.tooLarge', { file }));
  }
  return explained('cannotRead', file, locale, () =>
    JSON.parse(new TextDecoder().decode(readFileSync(file))),
  );
}

export function writeOutput(file: string, content: string | Uint8Array, locale: Locale): void {
  explained('cannotWrite', file, locale, () => writeFileSync(file, content));
  console.error(locale.t('terminal.wrote', { file }));
}

/** Before the scan, so that a mistyped path costs neither a scan nor another file. */
export function checkOutputs(outputs: string[], inputs: string[], locale: Locale): void {
  const all = [...inputs, ...outputs].map((file) => path.resolve(file));
  const file = all.find((each, index) => all.indexOf(each) !== index);
  if (file) throw new CliError('bad_arguments', locale.t('terminal.sameFile', { file }));
  for (const output of outputs) {
    explained('cannotWrite', output, locale, () => {
      if (!existsSync(output)) return accessSync(path.dirname(output), constants.W_OK);
      if (statSync(output).isDirectory()) throw new Error('EISDIR');
      accessSync(output, constants.W_OK);
    });
  }
}
