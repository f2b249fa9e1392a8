import { expect, test } from 'vitest';
import { newId } from '../common/index.ts';
import { applyEdit, combineEdits, diffDives, settleDisplaced } from './edits.ts';
import { aDive } from './testing/index.ts';

const base = aDive({ visibility: 'friends' });
const editTo = (values, from = base) => diffDives(from, { ...from, ...values }) ?? expect.unreachable();
const applyAll = (...edits) => edits.reduce((dive, edit) => applyEdit(dive, edit, newId()), base);
const buddy = (name) => ({ id: newId(), name, userId: null });

test('keeps an edit of the notes and one of the buddies, in either order', () => {
  const [notes, buddies] = [editTo({ notes: 'Mantas' }), editTo({ buddies: [buddy('Ben')] })];
  expect(applyAll(notes, buddies)).toMatchObject({ notes: 'Mantas', buddies: [{ name: 'Ben' }], displaced: [] });
  expect(applyAll(buddies, notes)).toEqual(applyAll(notes, buddies));
});

test('lets the later edit of a group win whole, and offers the other back', () => {
  const dive = applyAll(editTo({ avgDepthM: 15 }), editTo({ maxDepthM: 12 }));
  expect(dive).toMatchObject({
    maxDepthM: 12,
    avgDepthM: null,
    displaced: [{ values: { maxDepthM: 18, avgDepthM: 15 } }],
  });
  expect(settleDisplaced(dive, dive.displaced[0], 'restore')).toMatchObject({
    maxDepthM: 18,
    avgDepthM: 15,
    displaced: [],
  });
});

test('keeps the narrower visibility in a conflict, and widens without one', () => {
  const [narrow, wide] = [editTo({ visibility: 'private' }), editTo({ visibility: 'public' })];
  expect([applyAll(narrow, wide), applyAll(wide, narrow), applyAll(wide)].map((dive) => dive.visibility)).toEqual([
    'private',
    'private',
    'public',
  ]);
});

test('combines two edits into one with the same effect', () => {
  const [ben, cleo] = [buddy('Ben'), buddy('Cleo')];
  const first = editTo({ notes: 'One', buddies: [ben, cleo] });
  const second = editTo({ notes: 'Two', trip: 'Bali', buddies: [cleo] }, applyAll(first));
  expect(applyAll(combineEdits(first, second))).toEqual(applyAll(first, second));
});
