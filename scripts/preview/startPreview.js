// Serves the browser preview. Further arguments, such as `--port 9000`, go to `expo start`.
import { copyOcrAssets } from '../../dev/ocr/copyOcrAssets.js';
import { runExpo } from '../runExpo.js';

copyOcrAssets('dev/public/ocr');
runExpo(['start', 'dev', '--localhost', ...process.argv.slice(2)], { stdio: 'inherit' });
