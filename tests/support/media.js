export function createMedia() {
  return {};
}
