import { shiftEndTime } from './times';

test('keeps the duration', () => {
  expect(shiftEndTime({ startTime: '17:00', endTime: '18:15' }, '07:50')).toBe('09:05');
});

test('stops at the end of the day', () => {
  expect(shiftEndTime({ startTime: '17:00', endTime: '19:00' }, '23:00')).toBe('23:59');
});

test('keeps the end time of a range that ends before it starts', () => {
  expect(shiftEndTime({ startTime: '17:00', endTime: '11:00' }, '10:00')).toBe('11:00');
});
