import type { DocumentPicker } from '@self-care/app/src/device/documentPicker';
import type { Pdf } from '@self-care/app/src/device/pdf';
import type { Sharing } from '@self-care/app/src/device/sharing';
import { blobAt, blobs } from './browserFiles';

export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, options);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

function saveAs(download: string, blob: Blob): void {
  Object.assign(document.createElement('a'), { download, href: URL.createObjectURL(blob) }).click();
}

export const documentPicker: DocumentPicker = {
  async choose(path, maxBytes) {
    const [file] = await chooseFiles({});
    if (!file) return 'cancelled';
    if (file.size > maxBytes) return 'tooLarge';
    blobs.set(path, file);
    return { name: file.name, size: file.size };
  },
};

/** A page cannot make a PDF, so this keeps the HTML, which the browser can print. */
export const pdf: Pdf = {
  write: async (path, html) => void blobs.set(path, new Blob([html], { type: 'text/html' })),
};

export const sharing: Sharing = {
  async shareFile(path) {
    const blob = blobAt(path);
    const name = path.slice(path.lastIndexOf('/') + 1);
    saveAs(blob.type === 'text/html' ? `${name}.html` : name, blob);
    blobs.delete(path);
  },
  shareText: async (text) => saveAs('Shared.txt', new Blob([text])),
};
