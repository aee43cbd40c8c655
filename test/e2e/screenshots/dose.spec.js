import { defineScreenshots } from '../support/defineScreenshots.js';

defineScreenshots('crop grid', async ({ app, capture }) => {
  await app.open();
  await app.openCropGrid();
  await capture('crop-grid', { isLong: true });
  await app.getField('crop.search').fill('coffee');
  await capture('crop-no-match');
  await app.chooseSpecies('arecanut');
  await app.getOption(app.t('crop.mode.area')).click();
  await app.getField('crop.guntas').fill('2.15');
  await app.pressButton('crop.calculate');
  await capture('crop-errors', { isLong: true });
});

defineScreenshots('ragi by area', async ({ app, page, capture, outputDirectory }) => {
  await app.open({
    modifyAdapters: ({ audio }) => {
      audio.playClip = (clipId) =>
        clipId === 'fertilizer_dap' ? new Promise(() => {}) : Promise.resolve();
    },
  });
  await app.openCropGrid();
  await app.enterCrop('ragi_rainfed', { acres: '2', guntas: '15' });
  await capture('crop-area');
  await app.pressButton('crop.calculate');
  await capture('result-area', { isLong: true });
  await app.pressButton('dose.play');
  await page.getByTestId('spoken-row').getByText('104.5').waitFor();
  await capture('result-speaking');
  await app.pressButton('result.save');
  await capture('result-saved');
  const download = await app.downloadFile('share.short');
  await download.saveAs(`${outputDirectory}/shared-image.png`);
});

defineScreenshots('arecanut by count without DAP', async ({ app, page, capture }) => {
  await app.open({
    modifyAdapters: ({ storage }) => {
      storage.multiSet = () => Promise.reject(new Error('Simulated full disk'));
    },
  });
  await app.pressButton('home.manual');
  await app.pressButton('review.details');
  await app.enterSoilValues({ oc: '0.9', n: '300', p: '14', k: '210', ph: '5.1' });
  await app.pressButton('review.extras');
  await page
    .getByRole('checkbox', { name: app.t('parameter.s') })
    .first()
    .click();
  await app.pressButton('review.next');
  await app.enterCrop('arecanut_irrigated', { ageIndex: 1, plants: '600' });
  await capture('crop-plants');
  await app.pressButton('crop.calculate');
  await app.pressButton('phosphorus.noDap');
  await capture('result-phosphorus-sheet');
  await page.getByRole('radio').nth(1).click();
  await capture('result-plants', { isLong: true });
  await app.pressButton('result.save');
  await capture('result-storage-full');
});

const EXTREME_SIZES = {
  'smallest-area': ['redgram_black_soil', { guntas: '0.5' }],
  'largest-area': ['groundnut_summer', { guntas: '4000' }],
  'one-plant': ['pomegranate_bearing', { plants: '1' }],
  'most-plants': ['coconut', { ageIndex: -1, plants: '100000' }],
};

for (const [name, [cropId, size]] of Object.entries(EXTREME_SIZES)) {
  defineScreenshots(name, async ({ app, capture }) => {
    await app.open();
    await app.openCropGrid();
    await app.enterCrop(cropId, size);
    await app.pressButton('crop.calculate');
    await capture(`result-${name}`, { isLong: true });
  });
}
