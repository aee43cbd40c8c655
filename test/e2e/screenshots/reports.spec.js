import { createSampleReport, SAMPLE_REPORTS } from '../../../dev/sampleReports.js';
import { defineScreenshots } from '../support/defineScreenshots.js';

const LONG_NAME_REPORT = createSampleReport({
  id: 'long-names',
  plotName: 'The field behind the old temple tank, 2B',
  farmerName: 'ಶ್ರೀಮತಿ ಲಕ್ಷ್ಮೀದೇವಮ್ಮ ಕೋಂ ವೆಂಕಟರಮಣಪ್ಪ',
  cardNumber: 'KA/2026-27/KOLAR-MULBAGAL/142/3-B',
  crop: { cropId: 'mulberry_irrigated', acres: '99', guntas: '39.5' },
});
LONG_NAME_REPORT.recommendations.push(...SAMPLE_REPORTS[2].recommendations);

const DENSE_REPORTS = Array.from({ length: 21 }, (_, index) =>
  createSampleReport({
    id: `dense-${index}`,
    testDate: `${2016 + Math.floor(index / 2)}-06-01`,
    soil: {
      oc: index === 9 ? 5 : (30 + index * 2) / 100,
      n: index * 100,
      p: index % 2 ? 0 : 500,
      k: [675, null],
    },
  }),
);

defineScreenshots('history', async ({ app, page, capture }) => {
  await app.open({ reports: SAMPLE_REPORTS });
  await app.getText('home.recent').waitFor();
  await capture('home');
  await app.pressButton('history.title');
  await capture('history');
  await app.swipeLeft(app.getReportCards().first());
  await capture('history-swiped');
  await page
    .getByRole('button', { name: app.t('delete.label', SAMPLE_REPORTS[0]) })
    .first()
    .click();
  await capture('history-delete-dialog');
  await app.pressButton('common.cancel');
  await app.getField('history.search').fill('Canal');
  await capture('history-no-match');
});

const STORAGE_STATES = {
  empty: () => {},
  loading: ({ storage }) => {
    storage.getAllKeys = () => new Promise(() => {});
  },
  error: ({ storage }) => {
    storage.getAllKeys = () => Promise.reject(new Error('Simulated read error'));
  },
};

for (const [state, modifyAdapters] of Object.entries(STORAGE_STATES)) {
  defineScreenshots(`history ${state}`, async ({ app, capture }) => {
    await app.open({ modifyAdapters });
    await app.pressButton('history.title');
    await capture(`history-${state}`);
  });
}

defineScreenshots('long names and a damaged record', async ({ app, capture }) => {
  await app.open({ reports: [LONG_NAME_REPORT, { id: 'damaged' }] });
  await app.pressButton('history.title');
  await capture('history-long-names');
  await app.getReportCards().click();
  await capture('detail-long-names', { isLong: true });
  await app.pressButton('detail.removeCrop');
  await capture('detail-remove-crop-dialog');
});

defineScreenshots('report with its photo', async ({ app, capture }) => {
  await app.open();
  await app.scanAndSave('lri-card.png');
  await app.getReportCards().click();
  await app.getText('photo.label').scrollIntoViewIfNeeded();
  await capture('detail-photo');
});

defineScreenshots('report detail and trends', async ({ app, page, capture }) => {
  await app.open({ reports: SAMPLE_REPORTS });
  await app.getReportCards().first().click();
  await capture('detail', { isLong: true });
  await app.pressButton('detail.trends');
  await capture('trends', { isLong: true });
  await page.getByRole('button', { name: 'North field' }).click();
  await capture('trends-plot-sheet');
  await page.getByRole('radio', { name: 'Home garden' }).click();
  await capture('trends-single-test');
});

defineScreenshots('dense trends', async ({ app, capture }) => {
  await app.open({ reports: DENSE_REPORTS });
  await app.pressButton('history.title');
  await app.pressButton('trends.title');
  await capture('trends-dense', { isLong: true });
});
