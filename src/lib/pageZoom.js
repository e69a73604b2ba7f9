const REGION_FILL_FRACTION = 0.86;

/** Returns the size of a page of aspectRatio (width / height) that just fits the frame. */
export function fitPage(frame, aspectRatio) {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Limits a translation so that it uncovers no more of the frame than a centred page does. */
export function clampOffset(offset, pageLength, frameLength) {
  'worklet';
  const maxOffset = Math.max(0, (pageLength - frameLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Returns the { scale, x, y } that bring region, in fractions of a page centred in the frame, into view. */
export function calculateRegionZoom({ frame, page, region, maxScale }) {
  if (!region) {
    return { scale: 1, x: 0, y: 0 };
  }
  const fittingScale = Math.min(
    frame.width / (region.width * page.width),
    frame.height / (region.height * page.height),
  );
  const scale = Math.min(maxScale, Math.max(1, REGION_FILL_FRACTION * fittingScale));
  const [width, height] = [page.width * scale, page.height * scale];
  return {
    scale,
    x: clampOffset((0.5 - region.x - region.width / 2) * width, width, frame.width),
    y: clampOffset((0.5 - region.y - region.height / 2) * height, height, frame.height),
  };
}
