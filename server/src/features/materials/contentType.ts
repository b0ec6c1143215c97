import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import { hasVideoTrack } from '../../utils/videoTrack';

const TEXT_EXTENSIONS = ['.txt', '.md', '.csv'];
const TEXT_SAMPLE_BYTES = 4096;
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];

const ALLOWED_TYPE_PREFIXES = [
  'application/pdf',
  'image/',
  'audio/',
  'application/vnd.openxmlformats-officedocument.',
  'application/vnd.oasis.opendocument.',
];

/** Formats whose signature identifies only their container; the extension tells them apart. */
const CONTAINED_FORMATS = [
  { container: 'application/x-cfb', extension: '.doc', contentType: 'application/msword' },
  { container: 'application/x-cfb', extension: '.xls', contentType: 'application/vnd.ms-excel' },
  {
    container: 'application/x-cfb',
    extension: '.ppt',
    contentType: 'application/vnd.ms-powerpoint',
  },
  { container: 'video/mp4', extension: '.m4a', contentType: 'audio/mp4' },
  { container: 'video/3gpp', extension: '.m4a', contentType: 'audio/mp4' },
];

function findContainedType(container: string, extension: string): string | null {
  return (
    CONTAINED_FORMATS.find(
      format => format.container === container && format.extension === extension,
    )?.contentType ?? null
  );
}

async function isPlainText(filePath: string): Promise<boolean> {
  const sample = await buffer(createReadStream(filePath, { end: TEXT_SAMPLE_BYTES }));
  return UTF16_BYTE_ORDER_MARKS.includes(sample.toString('hex', 0, 2)) || !sample.includes(0);
}

/** Returns the media type of the file's content, or null when a material may not have that type. */
export async function detectMaterialType(
  filePath: string,
  fileName: string,
): Promise<string | null> {
  const extension = extname(fileName).toLowerCase();
  if (TEXT_EXTENSIONS.includes(extension)) {
    return (await isPlainText(filePath)) ? 'text/plain' : null;
  }
  const detectedType = (await fileTypeFromFile(filePath))?.mime ?? '';
  const contentType = ALLOWED_TYPE_PREFIXES.some(prefix => detectedType.startsWith(prefix))
    ? detectedType
    : findContainedType(detectedType, extension);
  const isVideo = contentType?.startsWith('audio/') && (await hasVideoTrack(filePath));
  return isVideo ? null : contentType;
}
