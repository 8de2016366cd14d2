/** Native modules reject with an `Error` that has a `code` property. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
