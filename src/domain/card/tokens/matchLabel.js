import { SOIL_PARAMETERS } from '../../../data/soilParameters.js';
import { matchAt } from '../strings.js';
import { LETTERS } from './vocabulary.js';

const WORD = new RegExp(`[${LETTERS}]+`, 'iy');
const ABBREVIATED_CARBON = /org(?:anic|\.)?[ -]?c(?![a-z])/iy;
const LATIN_LETTER = /[a-z]/i;

/** Each pattern captures an optional `as` and the symbol. Recognition often loses a bracket. */
const SYMBOL_FORMS = [
  { style: 'bracketed', pattern: /[([{] ?(as )?([a-z0][a-z\d,.:; ]{0,7}?) ?(?:[)\]}]|$)/iy },
  { style: 'bracketed', pattern: /(as )?([A-Z0][A-Za-z\d,.]{0,4})\)/y },
  { style: 'bare', pattern: /(as )?(p ?2 ?o ?5|k ?2 ?o)(?!\w)/iy },
  { style: 'bare', pattern: /(as )?([pk][235sz,.;]{1,2}[o0]{1,2}[5s,.]{0,2})(?!\w)/iy },
  { style: 'bare', pattern: /(as )?([oe]\. ?c|[a-z0][a-z])(?![a-z_])/iy },
  { style: 'bare', pattern: /([Aa]s )?([A-Z])(?![\w'])/y },
];

/** Subscripts are dropped or misread: `P205`, `P,0.` and `P20s` all match once normalized. */
const OXIDE_SYMBOL = /^(?:p[235sz]?o{1,2}[\ds]{0,2}|k[235sz]?o{1,2})$/;
const SYMBOL_PUNCTUATION = /[,.:; ]/g;
const ZERO = /0/g;

const PARAMETERS = Object.entries(SOIL_PARAMETERS);
const ID_BY_NAME = new Map(
  PARAMETERS.flatMap(([id, { names }]) => names.map((name) => [name, id])),
);
const ID_BY_SYMBOL = new Map(
  PARAMETERS.map(([id, { symbol, element }]) => [(element ?? symbol).toLowerCase(), id]),
);

export const PARAMETER_NAMES = [...ID_BY_NAME.keys()];

function matchName(text, index) {
  const carbon = matchAt(ABBREVIATED_CARBON, text, index);
  if (carbon) return { type: 'label', text: carbon[0], parameterId: 'oc', style: 'english' };

  const word = matchAt(WORD, text, index)?.[0];
  const parameterId = ID_BY_NAME.get(word?.toLowerCase());
  if (!parameterId) return null;
  const style = LATIN_LETTER.test(word) ? 'english' : 'kannada';
  return { type: 'label', text: word, parameterId, style };
}

function matchSymbol(text, index) {
  for (const { style, pattern } of SYMBOL_FORMS) {
    const match = matchAt(pattern, text, index);
    if (!match) continue;

    const [matchedText, asPrefix, symbol] = match;
    const key = symbol.toLowerCase().replace(SYMBOL_PUNCTUATION, '').replace(ZERO, 'o');
    const isOxide = OXIDE_SYMBOL.test(key);
    const parameterId = ID_BY_SYMBOL.get(isOxide ? key[0] : key);
    if (!parameterId) continue;

    const isElement = Boolean(asPrefix) && !isOxide;
    return { type: 'label', text: matchedText, parameterId, style, isOxide, isElement };
  }
  return null;
}

/**
 * Returns the token of the parameter name or symbol at `index` of `text`, or null. Its `style` is
 * 'english' or 'kannada' for a name, and 'bracketed' or 'bare' for a symbol.
 */
export function matchLabel(text, index) {
  return matchName(text, index) ?? matchSymbol(text, index);
}
