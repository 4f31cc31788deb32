import { MemberError } from '../../app/src/memberError';
import { bytesOf, textOf } from './bytes';

function photoOf(content) {
  const thumbnail = bytesOf('thumbnail of ', content);
  return { jpeg: bytesOf('photo of ', content), thumbnail, width: 1600, height: 1200 };
}

/**
 * A photo is the words for what it shows, and the camera sees a garden. Set `chosen` for the library
 * and `interrupted` for a kill behind the camera. An empty list cancels.
 */
export function fakePhotos() {
  const photos = {
    isCameraAllowed: true,
    chosen: ['a beach'],
    interrupted: [],
    take: async () => (photos.isCameraAllowed ? [photoOf('a garden')] : 'denied'),
    choose: async (limit) => photos.chosen.slice(0, Math.max(0, limit)).map(photoOf),
    /** Refuses a file that is empty or says "not a picture". */
    async reencode(file) {
      if (file.length > 0 && textOf(file) !== 'not a picture') return photoOf(file);
      throw new MemberError('This phone can’t open that picture.');
    },
    findInterrupted: async () => photos.interrupted.splice(0).map(photoOf),
  };
  return photos;
}
