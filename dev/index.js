import { registerRootComponent } from 'expo';
import { camera } from '../src/adapters/camera.jsx';
import { imageProcessor } from '../src/adapters/imageProcessor.js';
import { storage } from '../src/adapters/storage.js';
import App from '../src/App.jsx';
import { writeReports } from '../src/services/reports/reportRecords.js';
import { recognizer } from './ocr/browserRecognizer.js';
import { SAMPLE_REPORTS } from './sampleReports.js';
import { audio } from './standIns/audio.js';
import { datePicker } from './standIns/datePicker.jsx';
import { createFiles } from './standIns/files.js';
import { imagePicker } from './standIns/imagePicker.js';
import { sharing } from './standIns/sharing.js';
import { system } from './standIns/system.js';

async function startPreview() {
  if (location.search === '?sample-reports') {
    await writeReports(storage, SAMPLE_REPORTS);
    history.replaceState(null, '', '/');
  }

  const files = await createFiles();
  const adapters = {
    audio,
    camera,
    datePicker,
    files,
    imagePicker,
    imageProcessor,
    recognizer,
    sharing,
    storage,
    system,
  };
  // The screenshot run defines this function to make an adapter fail or wait.
  window.modifyAdapters?.(adapters);
  registerRootComponent(() => <App adapters={adapters} />);
}

startPreview();
