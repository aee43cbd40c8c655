import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';

test('check 10: scan to save works with no request to another origin', async ({
  app,
  context,
  baseURL,
}) => {
  const foreignUrls = [];
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => {
      foreignUrls.push(route.request().url());
      return route.abort();
    },
  );
  await app.open({ settings: { voiceOn: true } });
  await app.pressButton('home.scan');
  await app.waitForCamera();

  await app.scanAndSave('clear-card.png');

  await expect(app.getReportCards()).toHaveText(/My plot.*Low.*Low.*Medium.*High/);
  expect(foreignUrls).toEqual([]);
});

test('reads the ranges of a Kannada LRI card', async ({ app }) => {
  await app.open();

  await app.chooseFile('home.upload', 'dev/samples/lri-card.png');

  await expect(app.getField('parameter.oc')).toHaveValue('0.25–0.5');
  await expect(app.getField('parameter.n')).toHaveValue('140–280');
  await expect(app.getField('parameter.p')).toHaveValue('23–57');
  await expect(app.getField('parameter.k')).toHaveValue('145–337');
});

test('shows the saved card image after a reload', async ({ app, page }) => {
  await app.open();
  await app.scanAndSave('clear-card.png');

  await page.reload();
  await app.getReportCards().click();
  await app.pressButton('photo.label');

  await expect(page.getByRole('dialog').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
