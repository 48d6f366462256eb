export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  dxf: { mimeType: 'image/vnd.dxf', UTI: 'public.data' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export interface FileName {
  /** Safe in any file system, and without the extension. */
  stem: string;
  extension: keyof typeof FILE_TYPES;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface Files {
  /** A share sheet does not tell whether the user sent the file or backed out, so it has only been `OFFERED`. */
  save(name: FileName, text: string): Promise<'DOWNLOADED' | 'OFFERED'>;
  /** Resolves to null where the user backs out. */
  pick(): Promise<PickedFile | null>;
}
