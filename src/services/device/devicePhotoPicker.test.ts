import {ImageManipulator} from 'expo-image-manipulator';
import {launchImageLibrary} from 'react-native-image-picker';

import {devicePhotoPicker} from './devicePhotoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const PHOTO = {uri: 'file:///photo.heic', width: 4032, height: 3024};

function mockDecodedImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async ({format}) => ({uri: `file:///encoded.${format}`})),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it('returns no photos when the picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await devicePhotoPicker.pickPhotos(12)).toEqual([]);
});

it.each(['permission', 'others'])('rejects on the error code "%s"', async errorCode => {
  launchImageLibrary.mockResolvedValue({errorCode});

  await expect(devicePhotoPicker.pickPhotos(12)).rejects.toThrow(errorCode);
});

it('returns at most maxCount photos', async () => {
  launchImageLibrary.mockResolvedValue({assets: [PHOTO, PHOTO, PHOTO]});

  expect(await devicePhotoPicker.pickPhotos(2)).toEqual([PHOTO, PHOTO]);
});

it.each([
  [4032, 3024, 2048],
  [3024, 4032, 1536],
  [400, 300, 400],
])('resizes a %i by %i image to a width of %i', async (width, height, expectedWidth) => {
  const context = mockDecodedImage(width, height);

  await devicePhotoPicker.createUploadBody(PHOTO);

  expect(context.resize).toHaveBeenCalledWith({width: expectedWidth});
});

it('uploads the re-encoded JPEG as the part named file', async () => {
  mockDecodedImage(400, 300);
  const appendPart = jest.spyOn(FormData.prototype, 'append');

  await devicePhotoPicker.createUploadBody(PHOTO);

  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: 'file:///encoded.jpeg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('rejects when the image cannot be decoded', async () => {
  mockDecodedImage(400, 300).renderAsync.mockRejectedValue(new Error('Corrupt image'));

  await expect(devicePhotoPicker.createUploadBody(PHOTO)).rejects.toThrow('Corrupt image');
});
