import type { DocumentPicker } from '@self-care/app/src/device/documentPicker';
import type { Pdf } from '@self-care/app/src/device/pdf';
import type { Sharing } from '@self-care/app/src/device/sharing';
import { blobAt, blobs } from './browserFiles';
import { chooseFiles } from './chooseFiles';

function saveAs(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(blob);
  link.click();
}

export const documentPicker: DocumentPicker = {
  async choose(path, maxBytes) {
    const [file] = await chooseFiles();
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
