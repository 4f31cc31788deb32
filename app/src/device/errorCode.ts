/** Native modules tell their failures apart by a `code`. */
export function errorCodeOf(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}
