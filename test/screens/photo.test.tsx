import { Image } from 'expo-image';
import { COLORS } from '@/components/theme';
import { openLeeway, screen, tap } from '../support/user';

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
