import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Material } from '../api/generated';
import { createLocalFileName } from '../utils/materialFileName';
import { convertToFormPart, deleteIfPresent, runAsync } from './fileSystem';

/** expo-document-picker copies each picked file into this cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const PICKER_MEDIA_TYPES = [
  'application/pdf',
  'image/*',
  'audio/*',
  'text/plain',
  'application/msword',
  'application/vnd.ms-excel',
  'application/vnd.ms-powerpoint',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
];

export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  /** The value to append to a FormData. */
  formPart: Blob;
}

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface MaterialFiles {
  /** Resolves to null when the picker is dismissed. */
  pickFile(): Promise<PickedFile | null>;
  /** Sends no request when the material is already on the phone. */
  downloadFile(userId: string, material: Material, request: DownloadRequest): Promise<void>;
  /** Offers a downloaded material to the apps that can show or save it. */
  openFile(userId: string, material: Material): Promise<void>;
  deleteAccountFiles(userId: string): Promise<void>;
}

function getAccountDirectory(userId: string): Directory {
  return new Directory(Paths.cache, 'materials', userId);
}

function getLocalFile(userId: string, material: Material): File {
  return new File(getAccountDirectory(userId), material.id, createLocalFileName(material.fileName));
}

export const nativeMaterialFiles: MaterialFiles = {
  async pickFile() {
    const asset = (await getDocumentAsync({ type: PICKER_MEDIA_TYPES })).assets?.[0];
    if (!asset) {
      return null;
    }
    const { uri, name, mimeType = 'application/octet-stream' } = asset;
    const formPart = convertToFormPart({ uri, name, type: mimeType });
    return { fileName: name, sizeBytes: asset.size ?? new File(uri).size, formPart };
  },
  async downloadFile(userId, material, { url, headers, signal }) {
    const file = getLocalFile(userId, material);
    // On Android an interrupted download leaves a partial file.
    if (!file.exists || file.size !== material.sizeBytes) {
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await File.downloadFileAsync(url, file, { headers, signal, idempotent: true });
    }
  },
  openFile: (userId, material) =>
    shareAsync(getLocalFile(userId, material).uri, {
      mimeType: material.contentType,
      dialogTitle: material.fileName,
    }),
  deleteAccountFiles: userId =>
    runAsync(() => {
      deleteIfPresent(getAccountDirectory(userId));
      deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
    }),
};
