import { buildGalleryRows, filterByTag } from '@/rules/galleryRows';

test('each month starts a new heading and a new row', () => {
  const days = ['2027-01-09', '2027-01-08', '2027-01-07', '2026-01-30'];
  const sessions = days.map((day) => ({ id: day, createdAt: new Date(`${day}T12:00`).getTime() }));

  const rows = buildGalleryRows(sessions, 2);

  expect(rows.map((row) => row.sessions?.length ?? row.type)).toEqual(['month', 2, 1, 'month', 1]);
});

test('the tag filter ignores letter case', () => {
  const sessions = [{ tags: ['KITCHEN'] }, { tags: ['Desk'] }, { tags: [] }];

  expect(filterByTag(sessions, 'kitchen')).toEqual([sessions[0]]);
});
