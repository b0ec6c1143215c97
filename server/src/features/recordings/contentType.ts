import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../../http/apiError';
import { hasVideoTrack } from '../../utils/videoTrack';

/** file-type reports a container as video even when it holds only an audio track. */
const AUDIO_TYPE_BY_CONTAINER_TYPE: Record<string, string> = {
  'audio/x-m4a': 'audio/mp4',
  'video/mp4': 'audio/mp4',
  'video/3gpp': 'audio/3gpp',
  'video/webm': 'audio/webm',
};

export async function detectAudioType(filePath: string): Promise<string> {
  const detectedType = (await fileTypeFromFile(filePath))?.mime ?? 'unknown';
  const contentType = AUDIO_TYPE_BY_CONTAINER_TYPE[detectedType] ?? detectedType;
  if (!contentType.startsWith('audio/')) {
    throw new ApiError('unsupported_media_type', `file: type ${detectedType} is not audio`);
  }
  if (await hasVideoTrack(filePath)) {
    throw new ApiError('unsupported_media_type', 'file: has a video track');
  }
  return contentType;
}
