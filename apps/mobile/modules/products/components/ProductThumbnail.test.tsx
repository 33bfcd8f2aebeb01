import bowlWithSpoon from '@iconify-icons/fluent-emoji-flat/bowl-with-spoon';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ProductThumbnail } from './ProductThumbnail';

const PHOTO_URL = 'https://images.test/first.jpg';

function buildThumbnail(imageUrl: string | null) {
  return <ProductThumbnail product={{ categoryGroup: 'Cereal', imageUrl }} size={72} />;
}

function isIllustrationRendered() {
  return (
    screen.container.queryAll(({ props }) => props.xml?.includes(bowlWithSpoon.body)).length > 0
  );
}

async function emitPhotoEvent(eventName: 'load' | 'error') {
  const [photo] = screen.container.queryAll(({ props }) => props.recyclingKey === PHOTO_URL);
  await fireEvent(photo!, eventName, { nativeEvent: {} });
}

test('shows the category illustration without a photo', async () => {
  await render(buildThumbnail(null));

  expect(isIllustrationRendered()).toBe(true);
});

test('replaces the illustration with a loaded photo', async () => {
  await render(buildThumbnail(PHOTO_URL));
  await emitPhotoEvent('load');

  expect(isIllustrationRendered()).toBe(false);
});

test('keeps the illustration when the photo fails to load', async () => {
  await render(buildThumbnail(PHOTO_URL));
  await emitPhotoEvent('error');

  expect(isIllustrationRendered()).toBe(true);
});

test('restores the illustration when it is recycled for another photo', async () => {
  await render(buildThumbnail(PHOTO_URL));
  await emitPhotoEvent('load');
  await screen.rerender(buildThumbnail('https://images.test/second.jpg'));

  expect(isIllustrationRendered()).toBe(true);
});
