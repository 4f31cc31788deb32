/** Joins text and bytes into a new, plain array. A phone has no Buffer, whose methods differ. */
export function bytesOf(...parts) {
  return new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part))));
}

export function textOf(bytes) {
  return Buffer.from(bytes).toString();
}
