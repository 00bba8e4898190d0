import type { FileSharing, PickedFile } from '@core/services';

/** Downloads the file instead of opening a share sheet. */
export const browserFileSharing: FileSharing = {
  isAvailable: async () => true,
  shareFile: async ({ name, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteCachedFiles: async () => undefined,
};

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export function pickBrowserFiles(): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [], createPickedFile)),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
