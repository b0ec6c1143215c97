import type { MaterialFiles, PickedFile } from '@faseela/mobile/src/services/materialFiles';

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { fileName: file.name, sizeBytes: file.size, formPart: file } : null);
    });
    input.click();
  });
}

/** Keeps downloads in memory, and opens one by saving it through the browser. */
export function createBrowserMaterialFiles(): MaterialFiles {
  const objectUrlsByMaterialId = new Map<string, string>();
  return {
    pickFile,
    async downloadFile(_userId, material, { url, headers, signal }) {
      if (objectUrlsByMaterialId.has(material.id)) {
        return;
      }
      const response = await fetch(url, { headers, signal });
      if (!response.ok) {
        throw new Error(`Download of material.id ${material.id} returned ${response.status}`);
      }
      objectUrlsByMaterialId.set(material.id, URL.createObjectURL(await response.blob()));
    },
    openFile(_userId, material) {
      const href = objectUrlsByMaterialId.get(material.id);
      Object.assign(document.createElement('a'), { href, download: material.fileName }).click();
      return Promise.resolve();
    },
    deleteAccountFiles() {
      objectUrlsByMaterialId.forEach(objectUrl => URL.revokeObjectURL(objectUrl));
      objectUrlsByMaterialId.clear();
      return Promise.resolve();
    },
  };
}
