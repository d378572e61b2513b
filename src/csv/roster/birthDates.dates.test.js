import { detectDateOrder, readBirthDate } from './birthDates';

const DAY_FIRST = { order: 'dayFirst', today: '2027-03-10' };

test.each([
  '2014-06-04',
  '2014/6/4',
  '20140604',
  '04062014',
  '4/6/2014',
  '04.06.14',
  '04 06 2014',
  '04/06/2014 00:00:00',
  '4/6/2014 12:00 AM',
  '2014-06-04T00:00:00.000+02:00',
  '04/06/2014 (12 ans)',
  'mer. 4 juin 2014',
  '04-Jun-14',
  '04JUN2014',
  'June 4th, 2014',
  '41794',
])('reads %j', (text) => {
  expect(readBirthDate(text, DAY_FIRST)).toBe('2014-06-04');
});

test.each([
  ['1er août 2014', '2014-08-01'],
  ['mar. 4 févr. 2014', '2014-02-04'],
  ['10/03/27', '2027-03-10'],
  ['11/03/27', '1927-03-11'],
])('reads %j as %s', (text, expectedDate) => {
  expect(readBirthDate(text, DAY_FIRST)).toBe(expectedDate);
});

test.each(['2014', 'juin 2014', '04/06', '04/06/214', '75011', 'soon'])(
  'leaves %j unchanged',
  (text) => {
    expect(readBirthDate(text, DAY_FIRST)).toBe(text);
  },
);

test.each([
  [['03/04/2014', '25/12/2013'], { order: 'dayFirst' }],
  [['03/04/2014', '12/25/2013'], { order: 'monthFirst' }],
  [['25/12/2013', '26/12/2013', '12/25/2013'], { order: 'dayFirst' }],
  [['05/05/2014', '03/04/2014'], { order: null, ambiguousText: '03/04/2014' }],
  [['03/04/2014', '25/12/2013', '12/25/2013'], { order: null, ambiguousText: '03/04/2014' }],
  [['05/05/2014', '2014-03-04', '3 April 2014'], { order: null }],
])('detects the order of %j', (texts, expectedResult) => {
  expect(detectDateOrder(texts)).toEqual(expectedResult);
});
