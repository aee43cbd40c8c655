import { SAMPLE_REPORTS } from '../../../dev/sampleReports.js';
import { defineScreenshots } from '../support/defineScreenshots.js';

const SCANS = {
  scanned: 'lri-card.png',
  uncertain: 'sideways-photo.jpg',
  unread: 'unrelated-page.png',
};

for (const [state, fileName] of Object.entries(SCANS)) {
  defineScreenshots(`review ${state}`, async ({ app, capture }) => {
    await app.open();
    await app.chooseFile('home.upload', `dev/samples/${fileName}`);
    await app.getText('review.title').waitFor();
    await capture(`review-${state}`, { isLong: true });
    await app.pressButton('review.match');
    await capture(`photo-${state}`);
  });
}

defineScreenshots('manual entry', async ({ app, page, capture }) => {
  await app.open({ reports: SAMPLE_REPORTS });
  await app.pressButton('home.manual');
  await capture('review-empty');
  await app.enterSoilValues({ oc: '42', p: '23-57', k: '400' });
  await app.pressButton('review.next');
  await capture('review-errors');
  await page.getByRole('checkbox', { name: app.t('review.noNitrogen') }).click();
  await app.pressButton('review.details');
  await app.getOption('North field').click();
  await app.pressButton('review.chooseDate');
  await capture('review-date-sheet');
  await app.pressButton('common.done');
  await app.pressButton('review.extras');
  await page
    .getByRole('checkbox', { name: app.t('parameter.zn') })
    .last()
    .click();
  await capture('review-optional', { isLong: true });
  await app.goBack();
  await capture('review-leave-dialog');
});
