import { getCrop } from '../../../src/data/crops.js';
import { getSpecies } from '../../../src/domain/crop/species.js';
import { TRANSLATIONS } from '../../../src/i18n/translations.js';

/** Drives the browser preview in one language. Controls are named by their string keys. */
export class PreviewPage {
  constructor(page, language) {
    this.page = page;
    this.translation = TRANSLATIONS[language];
    this.t = this.translation.t;
  }

  /** Stores the settings and `reports`, then loads the app. `modifyAdapters` runs in the page. */
  async open({ settings, reports = [], modifyAdapters } = {}) {
    const { language } = this.translation;
    const entries = [
      ['settings', { language, voiceOn: false, voiceRate: 1, onboarded: true, ...settings }],
      ...reports.map((report) => [`report:${report.id}`, report]),
    ];
    await this.page.addInitScript((initialEntries) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of initialEntries) localStorage.setItem(key, JSON.stringify(value));
    }, entries);
    if (modifyAdapters) await this.page.addInitScript(`window.modifyAdapters = ${modifyAdapters}`);
    await this.page.goto('/');
  }

  getText(key, values) {
    return this.page.getByText(this.t(key, values), { exact: true }).filter({ visible: true });
  }

  getField(key) {
    return this.page.getByRole('textbox', { name: this.t(key), exact: true });
  }

  getOption(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  /** Presses the topmost button whose label contains the string. */
  async pressButton(key) {
    await this.page
      .getByRole('button', { name: this.t(key) })
      .last()
      .click();
  }

  async goBack() {
    await this.page.getByRole('button', { name: this.t('common.back'), exact: true }).click();
  }

  /** expo-camera configures a browser stream after it starts, and warns if it closes meanwhile. */
  async waitForCamera() {
    await this.page.waitForFunction(() => document.querySelector('video')?.currentTime > 1);
  }

  async chooseFile(buttonKey, file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonKey);
    await (await fileChooser).setFiles(file);
  }

  async downloadFile(buttonKey) {
    const download = this.page.waitForEvent('download');
    await this.pressButton(buttonKey);
    return download;
  }

  async enterSoilValues(values = { oc: '0.42', n: '250', p: '30', k: '400' }) {
    for (const [id, text] of Object.entries(values))
      await this.getField(`parameter.${id}`).fill(text);
  }

  async openCropGrid() {
    await this.pressButton('home.manual');
    await this.enterSoilValues();
    await this.pressButton('review.next');
  }

  async chooseSpecies(speciesId) {
    const name = this.translation.getShortName(getSpecies(speciesId));
    await this.getField('crop.search').fill(name);
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Fills in Crop & area. `size` holds the texts of `acres`, `guntas` or `plants`. */
  async enterCrop(cropId, { ageIndex, ...size }) {
    const crop = getCrop(cropId);
    const { getRowText, formatAge } = this.translation;
    await this.chooseSpecies(crop.speciesId);
    if (crop.variantEn) await this.getOption(getRowText(crop, 'variant')).click();
    const ageBand = crop.ageBands.at(ageIndex);
    if (ageBand) await this.getOption(formatAge(ageBand.fromYear, ageBand.toYear)).click();
    for (const [name, text] of Object.entries(size)) await this.getField(`crop.${name}`).fill(text);
  }

  /** Saves a ragi dose from a card in `dev/samples/`, and ends on History. */
  async scanAndSave(fileName) {
    await this.chooseFile('home.upload', `dev/samples/${fileName}`);
    await this.pressButton('review.next');
    await this.enterCrop('ragi_rainfed', { acres: '2', guntas: '15' });
    await this.pressButton('crop.calculate');
    await this.pressButton('result.save');
    await this.pressButton('result.goToHistory');
  }

  async swipeLeft(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= 10; step += 1) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x + width - 20 - step * 16, y: y + height / 2 }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  getReportCards() {
    return this.page.getByTestId('report-card').filter({ visible: true });
  }
}
