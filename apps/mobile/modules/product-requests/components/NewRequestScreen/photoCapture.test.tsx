import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';
import { addPhoto, renderRequestForm } from '@/test/productRequestForm';

async function renderWithDeniedCamera({ photoCount = 0 } = {}) {
  const { camera } = await renderRequestForm({ photoCount });
  camera.takePhoto.mockResolvedValueOnce({ status: 'denied' });
  await addPhoto();
  await screen.findByText('Camera access is off');
  return camera;
}

async function restartWhileCameraIsOpen() {
  const { app, camera } = await renderRequestForm({ photoCount: 1 });
  await fireEvent.changeText(screen.getByLabelText('Brand (optional)'), 'Stone Orchard');
  camera.takePhoto.mockReturnValueOnce(new Promise(() => undefined));
  camera.recoverPhoto.mockResolvedValueOnce({ status: 'captured', uri: 'file:///recovered.jpg' });
  await addPhoto();
  await app.restart('/');
}

test('a denied camera leaves Submit disabled', async () => {
  await renderWithDeniedCamera();

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('a denied camera links to the settings', async () => {
  const camera = await renderWithDeniedCamera();

  await pressButton('Open settings');

  expect(camera.openSettings).toHaveBeenCalledTimes(1);
});

test('a denied camera does not block a request that already has a photo', async () => {
  await renderWithDeniedCamera({ photoCount: 1 });

  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

test('closing the camera adds no photo', async () => {
  const { camera } = await renderRequestForm();
  camera.takePhoto.mockResolvedValueOnce({ status: 'cancelled' });

  await addPhoto();

  expect(screen.queryByRole('button', { name: /Remove photo/ })).toBeNull();
});

test('a camera failure is shown in plain words', async () => {
  const { camera } = await renderRequestForm();
  camera.takePhoto.mockRejectedValueOnce(new Error('Failed to resolve activity'));

  await addPhoto();

  expect(await screen.findByText('We couldn’t take that photo. Try again.')).toBeOnTheScreen();
});

test('a fourth photo cannot be added', async () => {
  await renderRequestForm({ photoCount: 3 });

  expect(screen.getAllByRole('button', { name: /Remove photo/ })).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('removing a photo deletes its file', async () => {
  const { camera } = await renderRequestForm({ photoCount: 2 });

  await pressButton('Remove photo 1');

  expect(camera.deletePhoto.mock.calls).toEqual([['file:///photo-1.jpg']]);
});

test('discarding the form deletes its photo files', async () => {
  const { camera } = await renderRequestForm({ photoCount: 2 });

  await pressButton('Back');
  await pressButton('Discard');

  expect(camera.deletePhoto.mock.calls).toEqual([['file:///photo-1.jpg'], ['file:///photo-2.jpg']]);
});

test('the form reopens with its text if the app is destroyed behind the camera', async () => {
  await restartWhileCameraIsOpen();

  expect(await screen.findByLabelText('Brand (optional)')).toHaveDisplayValue('Stone Orchard');
});

test('a photo taken while the app was destroyed joins the earlier one', async () => {
  await restartWhileCameraIsOpen();

  expect(await screen.findByText('2 of 3')).toBeVisible();
});

test('the form does not reopen at launch once the camera has returned', async () => {
  const { app } = await renderRequestForm({ photoCount: 1 });

  await app.restart('/');

  expect(app.getPathname()).toBe('/');
});
