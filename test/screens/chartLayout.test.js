import { getXPositions, layOutLabels, layOutMarks } from '../../src/screens/Trends/chartLayout.js';

test('spaces points in proportion to time', () => {
  expect(getXPositions([0, 1, 4], 248)).toEqual([24, 74, 224]);
});

test('moves points with equal times apart', () => {
  expect(getXPositions([0, 0, 4, 4], 248)).toEqual([24, 36, 212, 224]);
});

test('spreads the points evenly when all times are equal', () => {
  expect(getXPositions([5, 5, 5], 248)).toEqual([24, 124, 224]);
});

test('keeps a medium value in the middle band beside an extreme one', () => {
  const points = [
    { time: 0, value: 420, range: null, rating: 'medium' },
    { time: 1, value: 2000, range: null, rating: 'high' },
  ];

  expect(layOutMarks('n', points, 248).map((mark) => Math.round(mark.y))).toEqual([96, 29]);
});

test('keeps the last of two overlapping labels', () => {
  const labels = [100, 110].map((x) => ({ x, top: 0, width: 40, height: 20 }));

  expect(layOutLabels(labels, 248)).toMatchObject([{ x: 110 }]);
});
