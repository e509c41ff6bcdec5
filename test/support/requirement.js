/** The `node:test` options of a test that needs the program `name`. On CI a missing program is a failure. */
export function requirement(name, isFound, howToGet) {
  if (isFound) return {};
  const message = `${name} is not installed. Get it with: ${howToGet}`;
  if (process.env.CI === 'true') throw new Error(message);
  return { skip: message };
}
