import { captureRef, releaseCapture } from 'react-native-view-shot';
import { sharing } from '../../src/adapters/sharing.js';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

test.each(['/tmp/slip.png', 'file:///tmp/slip.png'])(
  'resolves the capture %s as a file URI',
  async (path) => {
    captureRef.mockResolvedValue(path);

    expect(await sharing.captureView({})).toBe('file:///tmp/slip.png');
  },
);

test('releases the previous capture by its original path', async () => {
  captureRef.mockResolvedValue('/tmp/first.png');
  await sharing.captureView({});

  await sharing.captureView({});

  expect(releaseCapture).toHaveBeenLastCalledWith('/tmp/first.png');
});
