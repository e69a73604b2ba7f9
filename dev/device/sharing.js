export function createSharing() {
  return {};
}
