import { ZipPassThrough } from 'fflate';

const DEFLATED = 8;
const BLOCK_HEADER_BYTES = 5;

/**
 * A zip member made of deflate's uncompressed blocks (RFC 1951, section 3.2.4), one for each push
 * of under 64 KB. Java's zip reader refuses a plainly stored file in a stream, and fflate's own
 * level 0 copies a byte at a time.
 */
export class UncompressedFile extends ZipPassThrough {
  override compression = DEFLATED;

  protected override process(chunk: Uint8Array, isLast: boolean): void {
    const block = new Uint8Array(BLOCK_HEADER_BYTES + chunk.length);
    const header = new DataView(block.buffer);
    header.setUint8(0, isLast ? 1 : 0);
    header.setUint16(1, chunk.length, true);
    header.setUint16(3, ~chunk.length, true);
    block.set(chunk, BLOCK_HEADER_BYTES);
    this.ondata(null, block, isLast);
  }
}
