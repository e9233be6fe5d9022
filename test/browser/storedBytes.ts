import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** The files of the site's private file system, as Chromium keeps them on disk. */
export function siteFiles(app): string[] {
  const folder = path.join(app.profileFolder, 'Default', 'File System');
  return readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, `${name}`))
    .filter((file) => statSync(file).isFile());
}

export const storedText = (app) =>
  siteFiles(app)
    .map((file) => readFileSync(file, 'latin1'))
    .join('');
