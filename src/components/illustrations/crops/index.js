import Arecanut from './Arecanut.jsx';
import Bajra from './Bajra.jsx';
import Banana from './Banana.jsx';
import BarnyardMillet from './BarnyardMillet.jsx';
import Bengalgram from './Bengalgram.jsx';
import BlackPepper from './BlackPepper.jsx';
import Blackgram from './Blackgram.jsx';
import Brinjal from './Brinjal.jsx';
import BrowntopMillet from './BrowntopMillet.jsx';
import Cabbage from './Cabbage.jsx';
import Cardamom from './Cardamom.jsx';
import Cashew from './Cashew.jsx';
import Castor from './Castor.jsx';
import Chilli from './Chilli.jsx';
import Coconut from './Coconut.jsx';
import Coriander from './Coriander.jsx';
import Cotton from './Cotton.jsx';
import Cowpea from './Cowpea.jsx';
import FieldBean from './FieldBean.jsx';
import FoxtailMillet from './FoxtailMillet.jsx';
import Garlic from './Garlic.jsx';
import Ginger from './Ginger.jsx';
import Greengram from './Greengram.jsx';
import Groundnut from './Groundnut.jsx';
import Guava from './Guava.jsx';
import Horsegram from './Horsegram.jsx';
import Jowar from './Jowar.jsx';
import KodoMillet from './KodoMillet.jsx';
import Lime from './Lime.jsx';
import LittleMillet from './LittleMillet.jsx';
import Maize from './Maize.jsx';
import Mango from './Mango.jsx';
import Mulberry from './Mulberry.jsx';
import Niger from './Niger.jsx';
import Onion from './Onion.jsx';
import Paddy from './Paddy.jsx';
import Papaya from './Papaya.jsx';
import Pomegranate from './Pomegranate.jsx';
import Potato from './Potato.jsx';
import ProsoMillet from './ProsoMillet.jsx';
import Ragi from './Ragi.jsx';
import Redgram from './Redgram.jsx';
import Safflower from './Safflower.jsx';
import Sesame from './Sesame.jsx';
import Soybean from './Soybean.jsx';
import Sugarcane from './Sugarcane.jsx';
import Sunflower from './Sunflower.jsx';
import SweetPotato from './SweetPotato.jsx';
import Tomato from './Tomato.jsx';
import Turmeric from './Turmeric.jsx';
import Wheat from './Wheat.jsx';

/** Drawing component by `speciesId`. Each renders a `<G>` for a 64x64 viewBox. */
export const CROP_DRAWINGS = {
  arecanut: Arecanut,
  bajra: Bajra,
  banana: Banana,
  barnyard_millet: BarnyardMillet,
  bengalgram: Bengalgram,
  black_pepper: BlackPepper,
  blackgram: Blackgram,
  brinjal: Brinjal,
  browntop_millet: BrowntopMillet,
  cabbage: Cabbage,
  cardamom: Cardamom,
  cashew: Cashew,
  castor: Castor,
  chilli: Chilli,
  coconut: Coconut,
  coriander: Coriander,
  cotton: Cotton,
  cowpea: Cowpea,
  field_bean: FieldBean,
  foxtail_millet: FoxtailMillet,
  garlic: Garlic,
  ginger: Ginger,
  greengram: Greengram,
  groundnut: Groundnut,
  guava: Guava,
  horsegram: Horsegram,
  jowar: Jowar,
  kodo_millet: KodoMillet,
  lime: Lime,
  little_millet: LittleMillet,
  maize: Maize,
  mango: Mango,
  mulberry: Mulberry,
  niger: Niger,
  onion: Onion,
  paddy: Paddy,
  papaya: Papaya,
  pomegranate: Pomegranate,
  potato: Potato,
  proso_millet: ProsoMillet,
  ragi: Ragi,
  redgram: Redgram,
  safflower: Safflower,
  sesame: Sesame,
  soybean: Soybean,
  sugarcane: Sugarcane,
  sunflower: Sunflower,
  sweet_potato: SweetPotato,
  tomato: Tomato,
  turmeric: Turmeric,
  wheat: Wheat,
};
