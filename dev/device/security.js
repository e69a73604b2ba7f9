export function createSecurity() {
  return {};
}
