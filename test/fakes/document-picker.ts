import { files } from './file-system';

const PICKED = 'cache/DocumentPicker/picked';

export function willPick(content) {
  files.set(PICKED, Buffer.from(content));
}

export async function getDocumentAsync() {
  return { assets: files.has(PICKED) ? [{ uri: PICKED }] : null };
}
