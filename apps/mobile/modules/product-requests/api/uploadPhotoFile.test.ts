// These tests run the JavaScript that a phone runs, down to the native Networking module: axios's
// React Native build, React Native's XMLHttpRequest and FormData, and Expo's patch of FormData.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { configureHttpClient } from '@/shared/lib/http/configureHttpClient';
import { deviceCamera } from '@/shared/lib/platform/deviceCamera';

import { uploadPhotoFile } from './uploadPhotoFile';

// axios reads the globals when it loads, so its factory installs them first.
jest.mock('axios', () => {
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
  return jest.requireActual('axios/dist/browser/axios.cjs');
});

const PHOTO_URI = 'file:///cache/ImageManipulator/photo.jpg';
const { sendRequest, abortRequest } = NativeModules.Networking;

/** Returns the latest native request in one shape. The platforms' `sendRequest` signatures differ. */
function readNativeRequest() {
  if (Platform.OS === 'ios') {
    const [{ headers, data, timeout }, setRequestId] = sendRequest.mock.lastCall;
    const requestId = sendRequest.mock.calls.length;
    setRequestId(requestId);
    return { requestId, headers, timeout, parts: data.formData };
  }
  const [, , requestId, headerPairs, data, , , timeout] = sendRequest.mock.lastCall;
  const parts = data.formData.map((part: { headers: string[][] }) => ({
    ...part,
    headers: Object.fromEntries(part.headers),
  }));
  return { requestId, headers: Object.fromEntries(headerPairs), timeout, parts };
}

async function startUpload() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const file = await deviceCamera.createUploadFile(PHOTO_URI);
  const outcome = uploadPhotoFile(file, { signal: controller.signal, onProgress }).catch(
    (error: unknown) => error,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { ...readNativeRequest(), controller, onProgress, outcome };
}

function emitProgress(requestId: number, sentPercentage: number) {
  DeviceEventEmitter.emit('didSendNetworkData', [requestId, sentPercentage, 100]);
}

function emitResponse(requestId: number, status: number, body: object) {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, {}]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, JSON.stringify(body)]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, '', false]);
}

beforeEach(() => {
  jest.useFakeTimers();
  configureHttpClient({
    apiUrl: 'https://api.shelflight.test',
    getToken: () => 'session-token',
    onTokenRejected: jest.fn(),
  });
});

test('the photo is one JPEG file part named "file"', async () => {
  const { parts } = await startUpload();

  expect(parts).toMatchObject([
    {
      uri: PHOTO_URI,
      headers: {
        'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

test('the request leaves its multipart content type to the native module', async () => {
  const { headers } = await startUpload();

  expect(headers).toEqual({ accept: expect.any(String), authorization: 'Bearer session-token' });
});

test('the request has no total timeout', async () => {
  const { timeout } = await startUpload();

  expect(timeout).toBe(0);
});

test('progress is reported as a fraction', async () => {
  const { requestId, onProgress } = await startUpload();

  emitProgress(requestId, 25);

  expect(onProgress).toHaveBeenLastCalledWith(0.25);
});

test('a five-minute upload succeeds while it makes progress', async () => {
  const { requestId, outcome } = await startUpload();

  for (let percentage = 10; percentage <= 100; percentage += 10) {
    await jest.advanceTimersByTimeAsync(30_000);
    emitProgress(requestId, percentage);
  }
  emitResponse(requestId, 201, { key: 'photo-1' });

  expect(await outcome).toBe('photo-1');
});

test('an upload with no progress for 45 seconds times out', async () => {
  const { requestId, outcome } = await startUpload();
  emitProgress(requestId, 10);

  await jest.advanceTimersByTimeAsync(45_000);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

test('the signal aborts the native request', async () => {
  const { requestId, controller } = await startUpload();

  controller.abort();

  expect(abortRequest).toHaveBeenLastCalledWith(requestId);
});

test('a photo above the size limit fails with the server’s message', async () => {
  const { requestId, outcome } = await startUpload();

  emitResponse(requestId, 413, { error: 'too_large', message: 'Photos can be up to 5 MB.' });

  expect(await outcome).toHaveProperty('message', 'Photos can be up to 5 MB.');
});
