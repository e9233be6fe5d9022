export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface PickedFile {
  uri: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}
