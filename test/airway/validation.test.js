import { parseAirwayRecords } from '../../airway/validation';
import records from '../../assets/airway.json';

const changeRecord = (id, change) =>
  records.map((record) => (record.id === id ? { ...record, ...change } : record));

test('the bundled model is valid', () => {
  expect(parseAirwayRecords(records)).toEqual(records);
});

test.each([
  ['a missing model', undefined, /Expected Array/],
  ['a field of the wrong type', changeRecord('R_B6', { lengthCm: '1.2' }), /Expected number/],
  ['a zero diameter', changeRecord('R_B6', { diameterMm: 0 }), /Expected >0/],
  ['a zero direction', changeRecord('R_B6', { direction: [0, 0, 0] }), /zero vector/],
  ['an unknown zone', changeRecord('R_B6', { anaesthesiaZone: 'stomach' }), /stomach/],
  ['a repeated id', [...records, records[5]], /R_UPPER is not unique/],
  ['a missing segment', records.filter(({ id }) => id !== 'L_B9'), /lacks nodes L_B9/],
  ['a second root', changeRecord('R_B6', { parentId: null }), /2 roots/],
  ['an unknown parent', changeRecord('R_B6', { parentId: 'R_B11' }), /unknown parentId R_B11/],
  ['a cycle', changeRecord('R_UPPER', { parentId: 'R_B1' }), /cycle/],
])('rejects %s', (_, input, expectedMessage) => {
  expect(() => parseAirwayRecords(input)).toThrow(expectedMessage);
});
