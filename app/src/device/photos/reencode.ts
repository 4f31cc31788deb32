import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MemberError } from '../../memberError';
import { removeIfThere } from '../files/disk';

/** The longer side, in pixels. */
const FULL_SIZE = 2560;
const THUMBNAIL_SIZE = 480;

type Jpeg = { jpeg: Uint8Array; width: number; height: number };

/** Upright, and with none of the original's metadata. The thumbnail is a JPEG too. */
export type Photo = Jpeg & { thumbnail: Uint8Array };

function refuse(): never {
  throw new MemberError('This phone can’t open that picture.');
}

/** Only the pixels are carried over, which is what drops the location. */
async function drawAsJpeg(original: File, size: number): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(original.uri, { maxWidth: size, maxHeight: size });
  const image = await context
    .renderAsync()
    .catch(refuse)
    .finally(() => context.release());
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })
    .finally(() => image.release());

  const saved = new File(uri);
  const jpeg = await saved.bytes().finally(() => removeIfThere(saved));
  return { jpeg, width, height };
}

export async function reencode(original: File): Promise<Photo> {
  const full = await drawAsJpeg(original, FULL_SIZE);
  const thumbnail = await drawAsJpeg(original, THUMBNAIL_SIZE);
  return { ...full, thumbnail: thumbnail.jpeg };
}
