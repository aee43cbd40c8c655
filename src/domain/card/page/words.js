const WORD = /\S+/g;

/** The layout of a result that has no geometry at all, in text heights. */
const PLAIN_CHARACTER_WIDTH = 0.5;
const PLAIN_LINE_PITCH = 2;

function getChildren(node, key) {
  return Array.isArray(node?.[key]) ? node[key].filter(Boolean) : [];
}

function getText(node) {
  return typeof node.text === 'string' ? node.text.trim() : '';
}

function isValidBox({ x, y, width, height }) {
  return [x, y, width, height].every(Number.isFinite) && width > 0 && height > 0;
}

function measureCorners(node) {
  const points = getChildren(node, 'cornerPoints');
  if (points.length !== 4) return null;

  const [topLeft, topRight, bottomRight, bottomLeft] = points;
  return {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    angle: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
  };
}

function measureFrame({ frame }) {
  if (!frame) return null;
  const { left, top, width, height } = frame;
  return { x: left + width / 2, y: top + height / 2, width, height, angle: null };
}

function measureBox(node) {
  return [measureCorners(node), measureFrame(node)].find((box) => box && isValidBox(box));
}

/** Divides `box` among the words of `text` in proportion to their character positions. */
function splitIntoWords(text, box) {
  const characterWidth = box.width / text.length;
  return [...text.matchAll(WORD)].map(({ 0: word, index }) => {
    const offset = (index + word.length / 2) * characterWidth - box.width / 2;
    return {
      text: word,
      x: box.x + offset * Math.cos(box.angle ?? 0),
      y: box.y + offset * Math.sin(box.angle ?? 0),
      width: word.length * characterWidth,
      height: box.height,
      angle: box.angle,
    };
  });
}

function extractLineWords(line) {
  const elements = getChildren(line, 'elements').filter(getText);
  const words = [];
  for (const element of elements) {
    const box = measureBox(element);
    if (box) words.push({ text: getText(element), ...box });
  }
  if (words.length > 0 && words.length === elements.length) return words;

  const lineBox = measureBox(line);
  return lineBox ? splitIntoWords(getText(line), lineBox) : words;
}

function layOutPlainLine(line, lineIndex) {
  const text = getText(line);
  const width = text.length * PLAIN_CHARACTER_WIDTH;
  const box = { x: width / 2, y: lineIndex * PLAIN_LINE_PITCH, width, height: 1, angle: 0 };
  return splitIntoWords(text, box);
}

/**
 * Flattens an ML Kit result to words `{ text, x, y, width, height, angle }`. `x` and `y` are the
 * centre. `angle` is clockwise in radians, and null for a word without corner points.
 */
export function extractWords(recognitionResult) {
  const lines = [];
  for (const block of getChildren(recognitionResult, 'blocks')) {
    lines.push(...getChildren(block, 'lines'));
  }
  const words = [];
  for (const line of lines) words.push(...extractLineWords(line));
  return words.length > 0 ? words : lines.flatMap(layOutPlainLine);
}
