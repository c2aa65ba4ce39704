import {createFakePhotoPicker} from './fakePhotoPicker';

it('cycles through the photo URIs up to maxCount', async () => {
  const photoPicker = createFakePhotoPicker(['a.jpg', 'b.jpg']);
  photoPicker.setSelectionCount(5);

  const photos = await photoPicker.pickPhotos(3);

  expect(photos.map(photo => photo.uri)).toEqual(['a.jpg', 'b.jpg', 'a.jpg']);
});

it('creates an upload body when there are no photo URIs', async () => {
  const photoPicker = createFakePhotoPicker([]);
  const [photo] = await photoPicker.pickPhotos(1);

  const body = await photoPicker.createUploadBody(photo);

  expect(body.getAll('file')).toHaveLength(1);
});
