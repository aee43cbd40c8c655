import { defineScreenshots } from '../support/defineScreenshots.js';

const TEXT_FILE = { name: 'card.txt', mimeType: 'text/plain', buffer: Buffer.from('card') };

defineScreenshots('first run', async ({ app, page, capture }) => {
  await app.open({ settings: { onboarded: false, voiceOn: true } });
  await page.getByRole('switch').waitFor();
  await capture('first-run');
});

defineScreenshots('home without reports', async ({ app, capture }) => {
  await app.open();
  await app.getText('home.hint').waitFor();
  await capture('home-empty');
  await app.chooseFile('home.upload', TEXT_FILE);
  await capture('home-upload-error');
});

defineScreenshots('capture', async ({ app, page, capture }) => {
  await app.open();
  await app.pressButton('home.scan');
  await page.getByRole('switch').click();
  await capture('capture');
  await app.chooseFile('home.upload', TEXT_FILE);
  await capture('capture-upload-error');
  await app.pressButton('capture.shutter');
  await app.getText('capture.confirm').waitFor();
  await capture('capture-confirm');
});

const CAMERA_FAULTS = {
  undetermined: ({ camera }) => {
    camera.getPermission = async () => 'undetermined';
  },
  denied: ({ camera }) => {
    camera.getPermission = camera.requestPermission = async () => 'denied';
  },
  failed: () => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Simulated failure'));
  },
};

for (const [reason, modifyAdapters] of Object.entries(CAMERA_FAULTS)) {
  defineScreenshots(`camera ${reason}`, async ({ app, capture }) => {
    await app.open({ modifyAdapters });
    await app.pressButton('home.scan');
    await app.getText(`capture.${reason}.title`).waitFor();
    await capture(`capture-${reason}`);
  });
}

defineScreenshots('processing', async ({ app, capture }) => {
  await app.open({
    modifyAdapters: ({ recognizer }) => {
      recognizer.recognize = () => new Promise(() => {});
    },
  });
  await app.chooseFile('home.upload', 'dev/samples/lri-card.png');
  await app.getText('processing.reading').waitFor();
  await capture('processing');
});

defineScreenshots('recovery', async ({ app, page, capture }) => {
  await app.open({
    modifyAdapters: ({ camera }) => {
      camera.CameraPreview = () => {
        throw new Error('Simulated render error');
      };
    },
  });
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  await app.pressButton('home.scan');
  await app.getText('recovery.title').waitFor();
  await capture('recovery');
});
