import { compareNames, parseSearchedName } from './text';

test('orders the numbers in names by value', () => {
  expect(['Judo U12', 'Judo U8', '10A', '9B'].sort(compareNames)).toEqual([
    '9B',
    '10A',
    'Judo U8',
    'Judo U12',
  ]);
});

test('orders names ignoring case and accents', () => {
  expect(['Futsal', 'Éveil', 'danse'].sort(compareNames)).toEqual(['danse', 'Éveil', 'Futsal']);
});

test.each([
  ['zoé', { firstName: 'Zoé', lastName: '' }],
  [' jean-émile  le gall ', { firstName: 'Jean-Émile', lastName: 'Le Gall' }],
  ['06 39 98', {}],
])('reads the name in the search "%s"', (query, expectedName) => {
  expect(parseSearchedName(query)).toEqual(expectedName);
});
