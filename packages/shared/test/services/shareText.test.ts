import { expect, it, vi } from 'vitest';

import { shareText } from '../../src/services/shareText';

const draft = { title: '../Contract v2', side: 'revised', text: 'é\r\nb' } as const;

it('shares the text as UTF-8 under a safe name', async () => {
  const shareFile = vi.fn(async () => undefined);
  await shareText({ shareFile }, draft);
  expect(shareFile).toHaveBeenCalledExactlyOnceWith({
    name: 'Contract-v2-revised.txt',
    type: 'txt',
    bytes: Uint8Array.of(0xc3, 0xa9, 0x0d, 0x0a, 0x62),
  });
});

it('rejects with shareFailed when the file cannot be written', async () => {
  const shareFile = () => Promise.reject(new Error('disk full'));
  await expect(shareText({ shareFile }, draft)).rejects.toMatchObject({ code: 'shareFailed' });
});
