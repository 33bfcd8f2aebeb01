import axios from 'axios';

import { createUploadFile } from './createUploadFile';

const ReactNativeBlob = jest.requireActual('react-native/Libraries/Blob/Blob').default;
const ReactNativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

test('on a phone, a sample photo becomes a JPEG file part', async () => {
  const blob = new ReactNativeBlob([], { type: 'image/jpeg' });
  jest.spyOn(axios, 'get').mockResolvedValue({ data: blob });
  const formData = new ReactNativeFormData();

  formData.append('file', await createUploadFile('file:///sample.jpg'));

  expect(formData.getParts()).toMatchObject([
    {
      uri: 'file:///sample.jpg',
      headers: {
        'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});
