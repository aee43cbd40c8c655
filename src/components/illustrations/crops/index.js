import Coconut from './Coconut.jsx';
import Groundnut from './Groundnut.jsx';
import Maize from './Maize.jsx';
import Paddy from './Paddy.jsx';
import Ragi from './Ragi.jsx';
import Tomato from './Tomato.jsx';

/** Drawing component by `speciesId`. Each renders a `<G>` for a 64x64 viewBox. */
export const CROP_DRAWINGS = {
  coconut: Coconut,
  groundnut: Groundnut,
  maize: Maize,
  paddy: Paddy,
  ragi: Ragi,
  tomato: Tomato,
};
