import { getDocumentAsync } from 'expo-document-picker';

import type { OutgoingFile, PickedFile } from './fileTypes';

const objectUrls: string[] = [];

function download(file: File): void {
  const href = URL.createObjectURL(file);
  objectUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

/** The share sheet where the browser has one for this kind of file, else a download. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File([content as BlobPart], name, { type: mimeType });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    // The browser refuses a share that comes too long after the tap.
    if (error.name !== 'AbortError') download(file);
  });
}

/** In a browser, the downloaded PDF is printed from its viewer. */
export const printFile: ((file: OutgoingFile) => Promise<void>) | null = null;

export async function pickFile(mimeType: string): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ type: mimeType })).assets ?? [];
  if (!asset?.file) return null;
  const { uri, file } = asset;
  objectUrls.push(uri);
  return { uri, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

export function clearCache(): void {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
