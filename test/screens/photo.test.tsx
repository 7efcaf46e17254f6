import { Image } from 'expo-image';
import { COLORS } from '@/components/theme';
import { Backdrop } from '@/features/screenFrame/Backdrop';
import { muteWarnings } from '../support/quiet';
import { openLeeway, screen, tap, watchUntil } from '../support/user';

let photos;

async function choose(name) {
  photos.toPick = name;
  await tap(/^Choose/);
}

const shown = () => screen.UNSAFE_queryAllByType(Image)[0]?.props.source;

beforeEach(async () => {
  ({ photos } = await openLeeway());
  await tap('Settings');
  await choose('garden.jpg');
});

test('a chosen photo is drawn behind the screen', () => {
  expect(shown()).toBe('file:///photos/garden.jpg');
});

test('muted text takes the stronger colour that a photo needs', () => {
  expect(screen.getByText('Appearance')).toHaveStyle({ color: COLORS.lightOnPhoto.mutedText });
});

test('choosing another photo deletes the copy of the first', async () => {
  await choose('sea.jpg');

  expect([...photos.kept]).toEqual(['sea.jpg']);
});

test('a cancelled picker leaves the photo as it was', async () => {
  await choose(null);

  expect(shown()).toBe('file:///photos/garden.jpg');
});

test('the photo can be removed', async () => {
  await tap('Remove photo');

  expect(shown()).toBeUndefined();
});

test('a removed photo can be brought back', async () => {
  await tap('Remove photo');

  await tap('Undo');

  expect(shown()).toBe('file:///photos/garden.jpg');
  expect([...photos.kept]).toEqual(['garden.jpg']);
});

test("a removed photo's copy is deleted once the time to undo is up", async () => {
  await tap('Remove photo');

  await watchUntil(Date.now() + 10_000);

  expect([...photos.kept]).toEqual([]);
});

test('at least 60% of the background colour lies over the photo', () => {
  const [photo, overlay] = screen.UNSAFE_getAllByType(Backdrop)[0].children;

  expect(photo.type).toBe(Image);
  expect(overlay.props.style).toMatchObject({
    position: 'absolute',
    inset: 0,
    backgroundColor: COLORS.light.background,
  });
  expect(overlay.props.style.opacity).toBeGreaterThanOrEqual(0.6);
});

test('the message about a photo that could not be used goes once another is', async () => {
  muteWarnings();
  jest.spyOn(photos, 'pick').mockRejectedValueOnce(new Error('unreadable'));
  await choose('broken.jpg');
  expect(screen.getByText(/could not be used/)).toBeOnTheScreen();

  await choose('sea.jpg');

  expect(screen.queryByText(/could not be used/)).toBeNull();
});
