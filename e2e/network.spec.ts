import { someSamples } from '@scuba-social/core/logbook/testing';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { befriend, blankPhoto, uploadDives } from '@scuba-social/server/testing';
import { figure, fill, saveDive } from './logbook/steps.ts';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/index.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name });
const post = (page, text) => page.getByRole('article').filter({ hasText: text });
const write = (diver, text, values = {}) =>
  diver.post('/api/posts', { kind: 'social', visibility: 'public', text, ...values });

async function choose(page, menu, item) {
  await button(page, menu).click();
  await page.getByRole('menuitem', { name: item }).click();
}

test('acceptance 5: a friends-only post is in no feed of a stranger, and appears once they are friends', async ({
  signUp,
  openAs,
}) => {
  const [ana, ben] = await Promise.all([signUp({ displayName: 'Ana' }), signUp({ displayName: 'Ben' })]);
  const anas = await openAs(ana, '/posts/new');
  await anas.getByLabel("What's new?").fill('Night dive on Thursday');
  await anas.getByRole('button', { name: /Who can see it/ }).click();
  await anas.getByRole('radio', { name: /^Friends/ }).click();
  await button(anas, 'Post').click();
  await expect(post(anas, 'Night dive')).toContainText('Friends');

  const bens = await openAs(ben, '/network?friends=1');
  await expect(bens.getByText('Nothing here yet')).toBeVisible();
  for (const [name, empty] of [
    ['Explore', 'Nothing to explore yet'],
    ['Stories', 'No stories today'],
    ['Saved', 'Nothing saved'],
    ['Feed', 'Nothing here yet'],
  ]) {
    await tab(bens, name).click();
    await expect(bens.getByText(empty)).toBeVisible();
  }
  await button(bens, 'Friends only').click();
  await expect(bens.getByText('Nothing here yet')).toBeVisible();

  await link(bens, 'People').click();
  await bens.getByLabel('Search people').fill('an');
  await button(bens, 'Add friend Ana').click();
  await expect(button(bens, 'Cancel request to Ana')).toBeVisible();
  await button(bens, 'Back').click();

  await link(anas, 'People, 1').click();
  await tab(anas, 'Requests').click();
  await button(anas, 'Accept Ben').click();
  await expect(post(bens, 'Night dive')).toBeVisible();
});

test('journey: find a buddy', async ({ signUp, openAs }) => {
  const lisbon = { region: 'Lisbon, Portugal', lat: 38.72, lng: -9.14 };
  const [ana, ben, cas] = await Promise.all([
    signUp({ displayName: 'Ana', ...lisbon, experienceLevel: 'advanced', style: ['reef', 'wreck'] }),
    signUp({ displayName: 'Ben', ...lisbon, experienceLevel: 'advanced', style: ['wreck'] }),
    signUp({ displayName: 'Cas' }),
    signUp({ displayName: 'Dev', experienceLevel: 'pro' }),
  ]);
  for (const diver of [ana, ben]) await befriend(diver, cas);

  const anas = await openAs(ana, '/people');
  const best = anas.getByRole('article').first();
  await expect(best.getByRole('img', { name: 'Match 67 of 100' })).toBeVisible();
  for (const reason of ['Lives within 25 km', 'Also into wreck', 'Same experience', '1 mutual friend'])
    await expect(best).toContainText(reason);
  await expectAccessible(anas);
  await button(anas, 'Add friend Ben').click();
  await expect(anas.getByRole('article')).toHaveCount(1);

  const bens = await openAs(ben, `/people/${ana.id}`);
  await button(bens, 'Accept Ana').click();
  await expect(bens.getByText('2 friends · 1 mutual')).toBeVisible();
  await expectAccessible(bens);

  await anas.goto('/log/new');
  await fill(anas, { 'Max depth': '24', 'Bottom time': '41' });
  await anas.getByRole('button', { name: /^Buddies, trip and tags/ }).click();
  await button(anas, 'Tag Ben').click();
  await saveDive(anas);

  await bens.goto('/people/tagged');
  await expect(bens.getByText('This dive is not shared with you.')).toBeVisible();

  const [{ id }] = (await ben.get('/api/dive-tags')).items;
  await anas.goto(`/dives/${id}`);
  await choose(anas, 'Share', 'Share to friends');
  await button(anas, 'Post').click();
  await button(anas, 'Share dive').click();
  await expect.poll(async () => (await ben.request('GET', `/api/dives/${id}`)).status).toBe(200);

  await bens.goto('/network');
  await bens
    .getByRole('article')
    .getByRole('link', { name: /Unnamed site/ })
    .click();
  await button(bens, 'Copy to my log').click();
  await link(bens, 'Open my copy').click();
  await expect(bens.getByText(/^#1 · /)).toBeVisible();
  await expect(figure(bens, 'Max depth')).toContainText('24');
});

test('a reader likes, saves, comments on and filters posts, and new ones wait to be asked for', async ({
  signUp,
  openAs,
}) => {
  const [ana, ben] = await Promise.all([
    signUp({ displayName: 'Ana', units: 'imperial' }),
    signUp({ displayName: 'Ben' }),
  ]);
  const [dive] = await uploadDives(ben, [{ visibility: 'public', maxDepthM: 30.48, samples: someSamples() }]);
  await write(ben, 'Anyone for coffee?');
  await write(ben, 'Mantas all morning', { kind: 'water', diveId: dive.id, siteId: starterSiteId('manta-point-nusa') });
  const page = await openAs(ana, '/network');
  const mantas = post(page, 'Mantas');
  await expect(figure(mantas, 'Max depth')).toContainText('100 ft');
  await button(mantas, 'Like').click();
  await button(mantas, 'Save').click();
  await expect(mantas).toContainText('1 like');
  await expectAccessible(page);

  const place = await mantas.boundingBox();
  await write(ben, 'Just surfaced');
  await expect(button(page, 'New posts')).toBeVisible({ timeout: 30_000 });
  expect(await mantas.boundingBox()).toEqual(place);
  await button(page, 'New posts').click();
  await expect(page.getByRole('article').first()).toContainText('Just surfaced');

  await mantas.getByRole('button', { name: /Manta Point/ }).click();
  await expect(page.getByRole('article')).toHaveCount(1);
  await tab(page, 'Saved').click();
  await link(mantas, 'Comments').click();
  await page.getByLabel('Add a comment').fill('Wonderful');
  await button(page, 'Send comment').click();
  await expect(mantas).toContainText('1 comment');

  await choose(page, 'Post actions', 'Block Ben');
  await button(page, 'Block').click();
  await expect(page.getByText('Post not available')).toBeVisible();
  await page.goto('/people/blocked');
  await button(page, 'Unblock Ben').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
});

test('a post written offline keeps its text, and can then be sent, edited and deleted', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/network');
  await link(page, 'New post').click();
  await page.getByLabel("What's new?").fill('Flat calm');
  await goOffline(page);
  await button(page, 'Post').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(page.getByLabel("What's new?")).toHaveValue('Flat calm');
  await expectAccessible(page);

  await goOnline(page);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles({
    name: 'reef.jpg',
    mimeType: 'image/jpeg',
    buffer: await blankPhoto().jpeg().toBuffer(),
  });
  await expect(page.getByText('1 of 10 photos')).toBeVisible();
  await button(page, 'Post').click();
  await expect(button(post(page, 'Flat calm'), 'Photo 1 of 1')).toBeVisible();

  await choose(page, 'Post actions', 'Edit post');
  await page.getByLabel("What's new?").fill('Blowing a gale');
  await button(page, 'Save changes').click();
  await expect(post(page, 'Blowing a gale')).toContainText('Edited');

  await choose(page, 'Post actions', 'Delete post');
  await button(page, 'Delete').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('stories play in order, put out their ring, and are gone after 24 hours', async ({ server, signUp, openAs }) => {
  const [ana, ben] = await Promise.all([signUp(), signUp({ displayName: 'Ben' })]);
  for (const text of ['First boat out', 'Safety stop']) await write(ben, text, { kind: 'story' });
  // Stories then wait for a press.
  const page = await openAs(ana, '/network', { reducedMotion: 'reduce' });
  await button(page, 'Stories by Ben, new').click();
  await expect(page.getByText('First boat out')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Next story').click();
  await expect(page.getByText('Safety stop')).toBeVisible();
  await button(page, 'Play').click();
  await expect(button(page, 'Close')).toBeHidden({ timeout: 30_000 });
  await expect(button(page, 'Stories by Ben')).toBeVisible();

  server.clock.advance({ hours: 24 });
  await page.goto('/network?tab=stories');
  await expect(page.getByText('No stories today')).toBeVisible();
});
