import { Busboy, type BusboyHeaders, type BusboyInstance } from '@fastify/busboy';
import type { Context } from 'hono';
import type { StoredFile } from '../adapters/mediaStorage';
import { ApiError } from './apiError';
import type { AppEnv } from './router';

const FILE_FIELD_NAME = 'file';
const MAX_FIELD_COUNT = 8;
const MAX_FIELD_BYTES = 2048;
/** Allowance for the text fields and part headers when the body's size is compared with a limit. */
const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;

export interface Upload extends StoredFile {
  filePath: string;
  /** The text parts, unvalidated. `fileName` defaults to the name in the file part's header. */
  fields: Record<string, string>;
}

const createSizeError = (maxBytes: number): ApiError =>
  new ApiError('payload_too_large', `${FILE_FIELD_NAME}: exceeds ${maxBytes} bytes`);

const createFormError = (): ApiError =>
  new ApiError('validation_failed', 'body: malformed or incomplete multipart form');

function createFormParser(c: Context<AppEnv>, maxBytes: number): BusboyInstance {
  if (!c.req.header('Content-Type')?.startsWith('multipart/form-data')) {
    throw new ApiError('unsupported_media_type', 'Content-Type: must be multipart/form-data');
  }
  if (Number(c.req.header('Content-Length')) > maxBytes + MAX_FORM_OVERHEAD_BYTES) {
    throw createSizeError(maxBytes);
  }
  try {
    return new Busboy({
      headers: c.env.incoming.headers as BusboyHeaders,
      limits: { files: 1, fileSize: maxBytes, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES },
    });
  } catch {
    throw createFormError();
  }
}

async function streamUpload(c: Context<AppEnv>, maxBytes: number): Promise<Upload> {
  const { mediaStorage } = c.var.dependencies;
  const request = c.env.incoming;
  const parser = createFormParser(c, maxBytes);
  const fields: Record<string, string> = {};
  const fileWrites: Promise<StoredFile>[] = [];
  let receivedBytes = 0;

  const parsing = new Promise<void>((resolve, reject) => {
    parser.on('field', (name, value) => (fields[name] = value));
    parser.on('file', (_name, stream, fileName) => {
      fields.fileName ??= fileName;
      stream.on('limit', () => reject(createSizeError(maxBytes)));
      const fileWrite = mediaStorage.saveFile(stream);
      fileWrites.push(fileWrite);
      fileWrite.catch(reject);
      // pipeline() never settles when a stream with a buffered end is destroyed without an error.
      parsing.catch((error: Error) => stream.destroy(error));
    });
    parser.on('finish', resolve);
    parser.on('error', () => reject(createFormError()));
    parser.on('filesLimit', () =>
      reject(new ApiError('validation_failed', `${FILE_FIELD_NAME}: must be a single part`)),
    );
    request.on('error', () => reject(createFormError()));
    // The parser discards surplus text parts without a limit, and Content-Length may be absent.
    request.on('data', (chunk: Buffer) => {
      receivedBytes += chunk.length;
      if (receivedBytes > maxBytes + MAX_FORM_OVERHEAD_BYTES) {
        reject(createSizeError(maxBytes));
      }
    });
    // pipeline() would destroy the socket on a parser error, before the response is sent.
    request.pipe(parser);
  });

  try {
    await parsing;
  } catch (error) {
    request.unpipe(parser);
    const [fileWrite] = await Promise.allSettled(fileWrites);
    await mediaStorage.deleteFiles(
      fileWrite?.status === 'fulfilled' ? [fileWrite.value.storageKey] : [],
    );
    throw error;
  }
  const [file] = await Promise.all(fileWrites);
  if (!file) {
    throw new ApiError('validation_failed', `${FILE_FIELD_NAME}: is required`);
  }
  return { ...file, filePath: mediaStorage.getFilePath(file.storageKey), fields };
}

/**
 * Streams the request's one file part to the media storage, then calls `registerUpload`, which
 * validates it and writes its row. The file is deleted when that callback throws.
 */
export async function receiveUpload<Result>(
  c: Context<AppEnv>,
  maxBytes: number,
  registerUpload: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const upload = await streamUpload(c, maxBytes);
  try {
    return await registerUpload(upload);
  } catch (error) {
    await c.var.dependencies.mediaStorage.deleteFiles([upload.storageKey]);
    throw error;
  }
}
