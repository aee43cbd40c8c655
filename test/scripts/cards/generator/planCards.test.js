import { planCards } from '../../../../scripts/cards/generator/planCards.js';

function getLriFields(seed, id) {
  const lriCards = planCards(seed).filter(({ name }) => name.startsWith('lri-'));
  return lriCards.map(({ expected }) => expected[id] ?? expected.extras[id]);
}

test('plans at least 60 photos with distinct names', () => {
  expect(new Set(planCards(1).map(({ name }) => name)).size).toBeGreaterThanOrEqual(60);
});

test('plans the same set for the same seed', () => {
  expect(planCards(1)).toEqual(planCards(1));
});

test('plans another set for another seed', () => {
  expect(planCards(1)).not.toEqual(planCards(2));
});

test('uses all four orientations', () => {
  const orientations = planCards(1).map(({ conditions }) => conditions.orientationDegrees);

  expect(new Set(orientations)).toEqual(new Set([0, 90, 180, 270]));
});

test.each([
  ['oc', ['<0.25', '0.25-0.5', '0.5-0.75', '0.75-1.00', '>1.00']],
  ['n', ['<140', '140-280', '280-560', '560-700', '>700']],
  ['p', ['<11.5', '11.5-23', '23-57', '57-91', '>91']],
  ['k', ['<72', '72-145', '145-337', '337-675', '>675']],
  ['ec', ['<2', '2-4']],
  ['s', ['<10', '10-20', '>20']],
  ['zn', ['<0.6', '>0.6']],
  ['b', ['<0.5', '0.5-1.0', '>1.0']],
  ['fe', ['<4.5', '>4.5']],
  ['mn', ['<1.0', '>1.0']],
  ['cu', ['<0.2', '>0.2']],
])('prints every LRI class of %s', (id, expectedClasses) => {
  const printedClasses = getLriFields(1, id).map(({ printed }) =>
    printed.replaceAll(' ', '').replace('–', '-'),
  );

  expect(new Set(printedClasses)).toEqual(new Set(expectedClasses));
});

test.each(['unfilled-1.jpg', 'illegible-1.jpg', 'invoice-1.jpg', 'dose-table-1.jpg'])(
  'expects no value from %s',
  (name) => {
    const { expected } = planCards(1).find((card) => card.name === name);

    expect(expected).toMatchObject({ oc: null, n: null, p: null, k: null, ph: null });
  },
);
