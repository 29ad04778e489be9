import { test as baseTest, expect } from '@playwright/test';

import { createTranslator } from '@lineproof/shared/i18n/createTranslator';

import { createAppDriver, type AppDriver } from './createAppDriver';
import { createChromiumPdfPrinter } from './createChromiumPdfPrinter';

/** Opens the empty preview. A test fails on a foreign request, a page error or a console error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, browser, baseURL, locale }, runTest) => {
    const foreignUrls = [];
    const errorMessages = [];
    const ownHost = new URL(baseURL).host;
    function isForeign(url) {
      return !['blob:', 'data:'].includes(url.protocol) && url.host !== ownHost;
    }

    await page.context().route(isForeign, (route) => {
      foreignUrls.push(route.request().url());
      return route.abort();
    });
    page.on('websocket', (socket) => {
      if (isForeign(new URL(socket.url()))) foreignUrls.push(socket.url());
    });
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });

    const printer = createChromiumPdfPrinter(browser);
    await page.exposeFunction('printHtmlToPdf', async (html, layout) =>
      Buffer.from(await printer.printHtml(html, layout)).toString('base64'),
    );

    const app = createAppDriver(page, createTranslator(locale).t);
    await app.open('/');
    await runTest(app);

    expect(foreignUrls).toEqual([]);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
