const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const ROW_PITCH = 32;
const COLUMN_GAP = 50;

const WORD = /\S+/g;

function createNode(text, left, top) {
  const width = text.length * CHARACTER_WIDTH;
  return {
    text,
    frame: { left, top, width, height: TEXT_HEIGHT },
    cornerPoints: [
      { x: left, y: top },
      { x: left + width, y: top },
      { x: left + width, y: top + TEXT_HEIGHT },
      { x: left, y: top + TEXT_HEIGHT },
    ],
  };
}

function createBlock(text, left, top) {
  const line = { ...createNode(text, left, top), recognizedLanguages: [{ languageCode: 'en' }] };
  const elements = [...text.matchAll(WORD)].map((match) =>
    createNode(match[0], left + match.index * CHARACTER_WIDTH, top),
  );
  return { ...line, lines: [{ ...line, elements }] };
}

function getColumnLefts(rows) {
  const columnCount = Math.max(0, ...rows.map((row) => row.length));
  const lefts = [COLUMN_GAP];
  for (let index = 0; index < columnCount - 1; index += 1) {
    const lines = rows.filter((row) => index < row.length - 1).flatMap((row) => row[index]);
    const width = Math.max(...lines.map((line) => line.length)) * CHARACTER_WIDTH;
    lefts.push(lefts[index] + width + COLUMN_GAP);
  }
  return lefts;
}

/**
 * Lays out `rows` of cell strings as a left-aligned table and returns it as an ML Kit result, with
 * one block per line of a cell. '\n' wraps a cell, cells are centred vertically, and the last cell
 * of a row may overflow its column.
 */
export function createRecognitionResult(rows) {
  const wrappedRows = rows.map((row) => row.map((cell) => cell.split('\n')));
  const columnLefts = getColumnLefts(wrappedRows);
  const blocks = [];
  let rowTop = ROW_PITCH;
  for (const row of wrappedRows) {
    const lineCount = Math.max(1, ...row.map((lines) => lines.length));
    for (const [columnIndex, lines] of row.entries()) {
      const cellTop = rowTop + ((lineCount - lines.length) * ROW_PITCH) / 2;
      for (const [lineIndex, line] of lines.entries()) {
        const top = cellTop + lineIndex * ROW_PITCH;
        if (line) blocks.push(createBlock(line, columnLefts[columnIndex], top));
      }
    }
    rowTop += lineCount * ROW_PITCH;
  }
  return { text: blocks.map((block) => block.text).join('\n'), blocks };
}

export const CLEAR_CARD_RESULT = createRecognitionResult([
  ['Soil Health Card'],
  ['Parameter', 'Test Value', 'Unit'],
  ['Organic Carbon (OC)', '0.42', '%'],
  ['Available Nitrogen (N)', '250', 'kg/ha'],
  ['Available Phosphorus (P)', '30', 'kg/ha'],
  ['Available Potassium (K)', '400', 'kg/ha'],
]);

export const EMPTY_RESULT = { text: '', blocks: [] };
