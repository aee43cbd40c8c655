import { SAMPLE_REPORTS } from '../../../dev/sampleReports.js';
import { createRecognitionResult, EMPTY_RESULT } from '../../fakes/recognizer.js';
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

const PARTIAL_RESULT = createRecognitionResult([
  ['Organic Carbon (OC)', '0.42', '%'],
  ['Available Nitrogen (N)', '250', 'kg/ha', 'High'],
  ['Available Phosphorus (P)', '12', 'ppm'],
  ['Available Zinc (Zn)', '1.2', 'ppm', 'Deficient'],
]);

defineScreenshots('partly read card', async ({ app, page, capture }) => {
  await app.open({
    modifyAdapters: ({ recognizer }) => {
      recognizer.recognize = async () => window.recognitionResult;
    },
  });
  const setResult = (result) =>
    page.evaluate(`window.recognitionResult = ${JSON.stringify(result)}`);
  await setResult(PARTIAL_RESULT);
  await app.chooseFile('home.upload', 'dev/samples/clear-card.png');
  await app.getText('review.incomplete').waitFor();
  await capture('review-incomplete', { isLong: true });
  await setResult(EMPTY_RESULT);
  await app.pressButton('review.retake');
  await app.waitForCamera();
  await app.chooseFile('home.upload', 'dev/samples/unrelated-page.png');
  await app.getText('review.retakeUnread').waitFor();
  await capture('review-retake-unread');
});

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
