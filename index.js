import { registerRootComponent } from 'expo';
import { audio } from './src/adapters/audio.js';
import { camera } from './src/adapters/camera.jsx';
import { datePicker } from './src/adapters/datePicker.jsx';
import { files } from './src/adapters/files.js';
import { imagePicker } from './src/adapters/imagePicker.js';
import { imageProcessor } from './src/adapters/imageProcessor.js';
import { recognizer } from './src/adapters/recognizer.js';
import { sharing } from './src/adapters/sharing.js';
import { storage } from './src/adapters/storage.js';
import { system } from './src/adapters/system.js';
import App from './src/App.jsx';

const deviceAdapters = {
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

system.keepSplashVisible();
audio.configureSession();

registerRootComponent(() => <App adapters={deviceAdapters} />);
