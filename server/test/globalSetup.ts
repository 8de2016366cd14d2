/** Builds the production bundle for the tests that run it as a process. */
export async function setup() {
  await import('../build');
}
