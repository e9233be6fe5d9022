import { execFileSync } from 'node:child_process';

/** Reads a PDF back from its bytes. In a process of its own, since pdf.js is no CommonJS module. */
export function readPdf(bytes): { text: string; size: number[]; rightEdge: number }[] {
  return JSON.parse(
    execFileSync(process.execPath, ['test/pdfText.mjs'], { input: bytes, encoding: 'utf8' }),
  );
}
