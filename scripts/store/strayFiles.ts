const ENTRY = '/app/index.tsx';
const NEVER_SHIPPED =
  /^\/(dev|test|bench|scripts|server|content)\/|^\/(app|domain)\/.*\.test\.tsx?$/;

export function findStrayFiles(sources: string[]): string[] {
  // Were the paths ever written another way, nothing below would match and the check would pass.
  if (!sources.includes(ENTRY)) throw new Error(`The source map does not list ${ENTRY}.`);
  return sources.filter((source) => NEVER_SHIPPED.test(source));
}
