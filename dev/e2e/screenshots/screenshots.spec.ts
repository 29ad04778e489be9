import path from 'node:path';

import { test } from '../support/fixtures';
import { scenes } from './scenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/screenshots');
/** Longer than the search debounce and every animation. */
const SETTLE_DURATION_MS = 900;

const PHONE_INSETS = { top: 47, bottom: 34 };

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: PHONE_INSETS },
  tablet: { viewport: { width: 1024, height: 768 }, insets: { top: 24, bottom: 20 } },
  narrow: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  wide: { viewport: { width: 430, height: 932 }, insets: PHONE_INSETS },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  japanese: { viewport: { width: 390, height: 844 }, insets: PHONE_INSETS, locale: 'ja-JP' },
};

for (const [deviceName, { insets, ...deviceOptions }] of Object.entries(DEVICES)) {
  test.describe(`@${deviceName}`, () => {
    test.use(deviceOptions);

    for (const [sceneName, runScene] of Object.entries(scenes)) {
      test(sceneName, async ({ app, page }) => {
        async function capture(name) {
          await page.waitForTimeout(SETTLE_DURATION_MS);
          for (const colorScheme of ['dark', 'light']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(SETTLE_DURATION_MS / 4);
            const fileName = `${name}-${colorScheme}.png`;
            await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, deviceName, fileName) });
          }
        }
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await app.open('/');
        await runScene(app, capture, app.t);
      });
    }
  });
}
