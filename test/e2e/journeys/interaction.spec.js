import { expect } from '@playwright/test';
import { SAMPLE_REPORTS } from '../../../dev/sampleReports.js';
import { test } from '../support/fixtures.js';

test('Next scrolls to the first error', async ({ app }) => {
  await app.open();
  await app.pressButton('home.manual');
  await app.enterSoilValues({ oc: '0.42', n: '250', p: '30' });

  await app.pressButton('review.next');

  await expect(app.getText('error.required.k')).toBeInViewport();
});

test('a swipe reveals the button that deletes a report', async ({ app, page }) => {
  await app.open({ reports: [SAMPLE_REPORTS[0]] });
  await app.pressButton('history.title');

  await app.swipeLeft(app.getReportCards());
  await page.getByRole('button', { name: 'Delete North field' }).click();

  await expect(app.getText('delete.title')).toBeVisible();
});

test('the bundled clips play up to the first fertilizer row', async ({ app, page }) => {
  await app.open({ reports: [SAMPLE_REPORTS[0]], settings: { voiceRate: 1.2 } });
  await app.getReportCards().click();

  await app.pressButton('dose.play');

  await expect(page.getByTestId('spoken-row')).toContainText('Urea');
});

test('a backup restores the reports after all data is deleted', async ({ app, page }) => {
  await app.open({ reports: SAMPLE_REPORTS });
  await app.pressButton('settings.title');
  const download = await app.downloadFile('backup.share');
  await app.pressButton('deleteAll.label');
  await app.pressButton('deleteAll.confirm');
  await page.getByRole('button', { name: 'English' }).click();
  await app.pressButton('settings.title');

  await app.chooseFile('backup.restore', await download.path());
  await app.getText('backup.confirm.action').click();

  await expect(app.getText('backup.restored', { count: 5 })).toBeVisible();
});
