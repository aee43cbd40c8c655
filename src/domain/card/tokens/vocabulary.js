/** Latin letters and the Indic scripts, for use inside a character class. */
export const LETTERS = 'a-z\\u00c0-\\u024f\\u0900-\\u0dff';

/** Returns a term that matches any of `patterns`, ignoring case, up to the end of a word. */
function defineTerm(token, ...patterns) {
  const alternatives = patterns.map((pattern) => pattern.source).join('|');
  return { token, pattern: new RegExp(`(?:${alternatives})(?![${LETTERS}_])`, 'iy') };
}

/** The exponent of `kg ha-1` belongs to the unit. */
function defineUnit(unit, ...patterns) {
  const withExponent = patterns.map(({ source }) => new RegExp(`(?:${source})(?: ?-[1li]|[1l])?`));
  return defineTerm({ type: 'unit', unit }, ...withExponent);
}

/** Matches `kg/`, `Kgs per` and `kg P/` before `area`. The slash is often lost or misread. */
function createKgPerPattern(area) {
  return new RegExp(
    `k ?[gqe]s?\\.? ?(?:(?:[npk]|p2[o0]5|k2[o0]) ?)?(?:[/il1'|]|per)? ?${area.source}`,
  );
}

const defineRating = (rating, ...patterns) => defineTerm({ type: 'rating', rating }, ...patterns);
const defineHeader = (role, ...patterns) => defineTerm({ type: 'header', role }, ...patterns);

export const UNIT_TERMS = [
  defineUnit('kg/acre', createKgPerPattern(/a[ce](?:re?)?/), /kg\/a|(?:ಕಿ|ಕೆ)[^/]{1,10}\/ ?ಎಕರೆ\S*/),
  defineUnit('kg/ha', createKgPerPattern(/h(?:ectare|ect?|a)?/), /(?:ಕಿ|ಕೆ)[^/]{1,10}\/ ?ಹೆ\S*/),
  defineUnit('% by weight', /(?:%|per ?cent) by (?:weight|mass|wt)/),
  defineUnit('ppm', /ppm|pp?rn|p\.p\.m|m[gq] ?[/il1'|]? ?k[gq]|[uµμ]g ?\/? ?g/, /ಪಿ\.? ?ಪಿ\.? ?ಎಂ/),
  defineUnit('%', /%|per ?cent|ಶೇಕಡಾ|ಶೇ/),
  defineUnit('dS/m', /ds ?[/il']? ?m|(?:ms|m\.? ?mhos?) ?\/? ?cm/),
  defineUnit(
    'other',
    /(?:[mk]?g|gms?|meq|me|[cm]mol|[uµμ]s|lbs?|t|tons?|q) ?\/ ?(?:100 ?g|[dm]?l|kg|cm|plant|tree)/,
    /(?:lbs?|t|tons?|q) ?\/ ?(?:ha|acre|ac|a)|g kg|mg|mcg|meq|cmol|lbs?/,
  ),
  defineUnit('kg', /kgs?/),
];

const RATING_TERMS = [
  defineRating('low', /(?:very ?)?[l1i]ow|(?:ಅತಿ )?ಕಡಿಮೆ/),
  defineRating('medium', /medium|moderate|ಮಧ್ಯಮ/),
  defineRating('high', /(?:very ?)?high|ಅತ್ಯಧಿಕ|ಅಧಿಕ|ಹೆಚ್ಚು/),
  defineRating('deficient', /deficient|insufficient|ಕೊರತೆ/),
  defineRating('sufficient', /sufficient|adequate|ಸಾಕಷ್ಟು/),
  defineRating('normal', /normal|non[- ]?saline|ಲವಣ ರಹಿತ/),
  defineRating('saline', /saline|injurious/),
];

const HEADER_TERMS = [
  defineHeader(
    'reference',
    /(?:normal|medium|ideal|optim\w+|desir\w+|recommended|target) (?:level|range|value)s?/,
    /(?:reference|ref\.|critical|standard|permissible)s?(?: (?:level|range|value|limit)s?)?/,
    /ranges?|limits?|ideal|optimum|optimal|target|threshold|specifications?|ಮಿತಿ/,
  ),
  defineHeader('method', /method(?:s|ology)?|protocol|procedure/),
  defineHeader('value', /values?|results?|readings?|observed|observations?|ಮೌಲ್ಯ|ಫಲಿತಾಂಶ/),
  defineHeader(
    'other',
    /s[lri]?\.? ?no|parameters?|particulars|nutrients?|units?|uom/,
    /ratings?|remarks?|interpretation|ನಿಯಾ?ತಾಂಕ|ಘಟಕ|ಷರಾ/,
  ),
];

/** Numbers that are no measurement: dates, ratios, grades and temperatures. */
export const CODE_TERM = defineTerm(
  { type: 'code' },
  /\d+(?:[-/:]\d+){2,}|\d+\.\d+\.\d{4}|1 ?: ?\d[\d.]*|\d\d ?(?:°|deg\.?) ?c?|\d\d ?c/,
);

/** Phrases that contain the name of a parameter and mean something else. */
const OTHER_SUBJECT_TERM = defineTerm(
  { type: 'text' },
  /(?:nitrate|nitrite|ammoni\w+|n[o0]3|nh4|urea)[ -]{1,3}(?:nitrogen|n)(?: \(n\)| as n)?/,
  /(?:c|carbon) ?[:/] ?(?:n|nitrogen)|(?:inorganic|total) carbon|carbon \w+oxide/,
  /total (?:nitrogen|phosph\w+|potas\w+|[npk])(?: \(.{1,7}\)| as \w+)?/,
  /potassium (?:di|per|chlor)\w+|(?:ph|ec|conductivity) meter|buffer ph/,
);

const ADVICE_TERM = defineTerm(
  { type: 'advice' },
  /recommend\w*|appl(?:y|ied|ication)|dos(?:e|es|age)|require\w+|advice|basal|uptake|^crops?$/,
  /ferti[l1i]i[sz]ers?|manures?|(?:vermi)?compost|fym|urea|dap|mop|ssp|borax|muriate of potash/,
  /(?:zinc|copper|iron|ferrous|manganese|potassium) sul(?:ph|f)ate|sul(?:ph|f)ate of potash/,
  /(?:super|rock|\w*ammonium) ?phosphate|ಶಿಫಾರಸ\S*|ರಸಗೊಬ್ಬರ\S*|ಗೊಬ್ಬರ\S*/,
);

const SOIL_TERM = defineTerm({ type: 'soil' }, /soil(?: (?:test|analysis) results)?|ಮಣ್ಣು|ಮಣ್ಣಿನ/);

/** Words that precede a parameter's name on a soil test. */
const QUALIFIER_TERM = defineTerm(
  { type: 'qualifier' },
  /available|avail|avl?|exchangeable|exch|extractable|dtpa|olsen|bray|ಲಭ್ಯ|ಸಾವಯವ/,
  /(?:organic|org)(?!\.?[ -]?c\b)/,
);

/** Words that may stand between a parameter's name and its value. */
const FILLER_TERM = defineTerm({ type: 'filler' }, /content|level|status/);

/** The terms that do not start with a digit, in order of precedence. */
export const WORD_TERMS = [
  OTHER_SUBJECT_TERM,
  SOIL_TERM,
  ...HEADER_TERMS,
  ADVICE_TERM,
  ...UNIT_TERMS,
  ...RATING_TERMS,
  QUALIFIER_TERM,
  FILLER_TERM,
];
