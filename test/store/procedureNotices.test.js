import { addNotice, removeExpiredNotices } from '../../store/procedureNotices';

const addNotices = (keys) => keys.reduce((notices, key) => addNotice(notices, { key }, 0), []);
const getKeys = (notices) => notices.map((notice) => notice.key);

test('a notice replaces the earlier one of its topic', () => {
  expect(getKeys(addNotices(['sprayed', 'suctioned']))).toEqual(['suctioned']);
});

test('tool feedback never pushes out a safety warning', () => {
  const notices = addNotices(['unsedatedInsertion', 'sprayed', 'suctioned']);
  expect(getKeys(notices)).toEqual(['unsedatedInsertion', 'suctioned']);
});

test('the cause of a cough rise stays beside the push-back that it triggers', () => {
  const notices = addNotices(['sprayed', 'entryUnanaesthetised', 'pushBack']);
  expect(getKeys(notices)).toEqual(['entryUnanaesthetised', 'pushBack']);
});

test('a safety warning outlasts a cough rise and tool feedback together', () => {
  const notices = addNotices(['unsedatedInsertion', 'entryUnanaesthetised', 'sprayed']);
  expect(getKeys(notices)).toEqual(['unsedatedInsertion', 'sprayed']);
});

test('a warning stays longer than tool feedback', () => {
  const notices = addNotices(['expulsion', 'sprayed']);
  expect(getKeys(removeExpiredNotices(notices, 3000))).toEqual(['expulsion']);
});

test('the list keeps its identity until a notice expires', () => {
  const notices = addNotices(['sprayed']);
  expect(removeExpiredNotices(notices, 1000)).toBe(notices);
});
