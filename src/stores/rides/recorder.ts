import { riderShelf, shelf } from '../../services/device/storage';
import { createRecorder } from './createRecorder';

export const recorder = createRecorder({
  deviceRows: shelf('device'),
  rowsOf: riderShelf,
  now: () => Date.now(),
});
