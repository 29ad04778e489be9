import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { findChromium } from '../findChromium';
import { ICON_VARIANTS } from './iconVariants';

const ASSET_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets');
const ICON_SIZE = 1024;

async function generateIcons(): Promise<void> {
  const svg = await readFile(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { fileName, css } of ICON_VARIANTS) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
