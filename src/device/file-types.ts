export const FILE_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'audio/mp4': 'm4a',
  'audio/aac': 'aac',
} as const;

export type FileType = keyof typeof FILE_EXTENSIONS;

/** A file on this device. Its `uri` can be shown or played, and lasts for this run only. */
export type LocalFile = { uri: string; type: FileType };

export function fileTypeOf(contentType: string | null | undefined): FileType {
  const type = contentType?.split(';')[0]?.trim() ?? '';
  if (!Object.keys(FILE_EXTENSIONS).includes(type)) {
    throw new Error('The reply is neither an image nor a voice message');
  }
  return type as FileType;
}
