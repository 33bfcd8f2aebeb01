import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { resizePhoto } from './resizePhoto';

/** Replaces the native module's shared objects, which throw when used after `release`. */
function mockManipulator() {
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async (): Promise<object> => {
      expect(image.release).not.toHaveBeenCalled();
      return { uri: 'file:///resized.jpg', width: 1200, height: 1600 };
    }),
  };
  const context = {
    release: jest.fn(),
    renderAsync: async (): Promise<object> => {
      expect(context.release).not.toHaveBeenCalled();
      return image;
    },
  };
  const manipulate = jest
    .spyOn(ImageManipulator, 'manipulate')
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { manipulate, context, image };
}

test('both edges are bounded to 1600 px, whatever the orientation', async () => {
  const { manipulate } = mockManipulator();

  await resizePhoto('file:///original.jpg');

  expect(manipulate).toHaveBeenLastCalledWith('file:///original.jpg', {
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

test('the result is a JPEG saved at quality 0.8', async () => {
  const { image } = mockManipulator();

  const uri = await resizePhoto('file:///original.heic');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(uri).toBe('file:///resized.jpg');
});

test('the native bitmaps are released even if saving fails', async () => {
  const { context, image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(resizePhoto('file:///original.jpg')).rejects.toThrow('No space left on device');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(1);
});
