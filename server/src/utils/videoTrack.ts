import { createReadStream } from 'node:fs';

/**
 * The handler box of an MP4 video track (ISO/IEC 14496-12), and the CodecID elements of WebM's
 * video codecs. Each is long enough not to occur in audio data by chance.
 */
const VIDEO_TRACK_SIGNATURES = [
  'hdlr\0\0\0\0\0\0\0\0vide',
  '\x86\x85V_VP8',
  '\x86\x85V_VP9',
  '\x86\x85V_AV1',
  'V_MPEG4/ISO/',
];

const OVERLAP_LENGTH = Math.max(...VIDEO_TRACK_SIGNATURES.map(signature => signature.length));

/** file-type identifies only the container. An MP4 file can list its tracks at either end. */
export async function hasVideoTrack(filePath: string): Promise<boolean> {
  let searchedText = '';
  for await (const chunk of createReadStream(filePath, 'latin1')) {
    searchedText = searchedText.slice(-OVERLAP_LENGTH) + (chunk as string);
    if (VIDEO_TRACK_SIGNATURES.some(signature => searchedText.includes(signature))) {
      return true;
    }
  }
  return false;
}
