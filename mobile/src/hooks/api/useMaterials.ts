import { MAX_MATERIAL_BYTES } from '@faseela/domain';
import { useState } from 'react';
import { ApiError } from '../../api/apiError';
import {
  deleteMaterial,
  uploadMaterial,
  type DownloadMaterialData,
  type Material,
} from '../../api/generated';
import type { PickedFile } from '../../services/materialFiles';
import { useAccount } from '../useAccount';
import { useServices } from '../useRuntime';
import { AGENDA_QUERY_KEY } from './useAgenda';
import { useSubmission, type Submission } from './useSubmission';

/** Enough for the largest material at 250 kbit/s. */
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

interface UploadProgress {
  fileName: string;
  /** From 0 to 1. */
  fraction: number;
  abortUpload: () => void;
}

/** `submit` takes the sessionId, and succeeds with null when the picker is dismissed. */
interface MaterialUpload extends Submission<string, Material | null> {
  progress: UploadProgress | null;
}

export function useUploadMaterial(): MaterialUpload {
  const { materialFiles } = useServices();
  const { client, queryClient, signal } = useAccount();
  const [progress, setProgress] = useState<UploadProgress | null>(null);

  async function sendFile(
    sessionId: string,
    { fileName, formPart }: PickedFile,
  ): Promise<Material> {
    const formData = new FormData();
    // The name in a file part's header is percent-encoded, so it is also sent as a field.
    formData.append('fileName', fileName);
    formData.append('file', formPart);
    const abortController = new AbortController();
    const abortUpload = (): void => abortController.abort();
    signal.addEventListener('abort', abortUpload);
    setProgress({ fileName, fraction: 0, abortUpload });
    try {
      const response = await uploadMaterial({
        client,
        path: { sessionId },
        body: { file: formPart },
        // The generated serializer would turn React Native's `{ uri }` part into a string.
        bodySerializer: () => formData,
        timeout: UPLOAD_TIMEOUT_MS,
        signal: abortController.signal,
        onUploadProgress: event =>
          setProgress(current => current && { ...current, fraction: event.progress ?? 0 }),
      });
      await queryClient.invalidateQueries({ queryKey: AGENDA_QUERY_KEY });
      return response.data;
    } finally {
      signal.removeEventListener('abort', abortUpload);
      setProgress(null);
    }
  }

  const submission = useSubmission(async (sessionId: string) => {
    const file = await materialFiles.pickFile();
    if (file && file.sizeBytes > MAX_MATERIAL_BYTES) {
      throw new ApiError(
        'payload_too_large',
        null,
        `sizeBytes ${file.sizeBytes} exceeds ${MAX_MATERIAL_BYTES}`,
      );
    }
    return file && sendFile(sessionId, file);
  });
  return { ...submission, progress };
}

export function useDeleteMaterial(): Submission<string> {
  const { client, queryClient } = useAccount();
  return useSubmission(async (materialId: string) => {
    await deleteMaterial({ client, path: { materialId } });
    await queryClient.invalidateQueries({ queryKey: AGENDA_QUERY_KEY });
  });
}

export function useOpenMaterial(): Submission<Material> {
  const { apiUrl, materialFiles } = useServices();
  const { client, userId, token, signal } = useAccount();
  return useSubmission(async (material: Material) => {
    const url = client.buildUrl<DownloadMaterialData>({
      baseURL: apiUrl,
      url: '/materials/{materialId}',
      path: { materialId: material.id },
    });
    const headers = { Authorization: `Bearer ${token}` };
    await materialFiles.downloadFile(userId, material, { url, headers, signal });
    await materialFiles.openFile(userId, material);
  });
}
