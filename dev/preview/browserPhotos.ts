import type { Photos } from '@self-care/app/src/device/photos/photos';
import type { Photo } from '@self-care/app/src/device/photos/reencode';
import { MemberError } from '@self-care/app/src/memberError';
import { bytesOf } from './browserFiles';
import { chooseFiles } from './chooseFiles';

const FULL_SIZE = 2560;
const THUMBNAIL_SIZE = 480;

async function draw(image: ImageBitmap, size: number): Promise<Omit<Photo, 'thumbnail'>> {
  const scale = Math.min(1, size / Math.max(image.width, image.height));
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return { jpeg: await bytesOf(await canvas.convertToBlob({ type: 'image/jpeg' })), width, height };
}

async function reencode(file: Blob): Promise<Photo> {
  const image = await createImageBitmap(file).catch(() => {
    throw new MemberError('This browser can’t open that picture.');
  });
  const full = await draw(image, FULL_SIZE);
  const thumbnail = await draw(image, THUMBNAIL_SIZE);
  return { ...full, thumbnail: thumbnail.jpeg };
}

async function choose(limit: number): Promise<Photo[]> {
  const chosen = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
  return Promise.all(chosen.slice(0, limit).map(reencode));
}

export const photos: Photos = {
  take: () => choose(1),
  choose,
  reencode: (bytes) => reencode(new Blob([bytes.slice()])),
  findInterrupted: async () => [],
};
