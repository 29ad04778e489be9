import type { FileSharer } from '@lineproof/shared/adapters/FileSharer';

import { createElement } from './createElement';

/** Downloads the file. Like an export on a phone, its content stays available until a reload. */
export const browserFileSharer: FileSharer = {
  async shareFile({ name, bytes }) {
    const blob = new Blob([bytes.slice()], { type: 'application/octet-stream' });
    createElement('a', { href: URL.createObjectURL(blob), download: name }).click();
  },
};
