// All names are fictional.
const FARMER_NAMES = ['Ningappa H.', 'Sharadamma K.', 'Basavaraj M.', 'Gowramma T.', 'Rafiq S.'];
const VILLAGES = ['Hosakoppalu', 'Kempanadoddi', 'Belagundi', 'Maragatta'];

function drawDate(random) {
  const parts = [random.drawInteger(1, 28), random.drawInteger(1, 12)];
  const [day, month] = parts.map((part) => String(part).padStart(2, '0'));
  return `${day}/${month}/${random.drawInteger(2019, 2025)}`;
}

/** Draws the identification that a page prints above its table. */
export function drawDetails(random) {
  return {
    farmerName: random.drawItem(FARMER_NAMES),
    village: random.drawItem(VILLAGES),
    surveyNumber: `${random.drawInteger(11, 420)}/${random.drawInteger(1, 9)}`,
    date: drawDate(random),
  };
}
