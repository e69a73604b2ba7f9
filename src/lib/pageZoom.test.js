import fc from 'fast-check';

import { calculateRegionZoom, fitPage } from './pageZoom';

const TOLERANCE = 1e-6;
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('a zoomed region lies wholly inside the frame', () => {
  const frames = fc.record({ width: between(100, 400), height: between(90, 300) });
  const regions = fc.record({
    x: between(0, 0.5),
    y: between(0, 0.9),
    width: between(0.01, 0.5),
    height: between(0.01, 0.1),
  });

  fc.assert(
    fc.property(frames, between(0.5, 2), regions, (frame, aspectRatio, region) => {
      const page = fitPage(frame, aspectRatio);
      const zoom = calculateRegionZoom({ frame, page, region, maxScale: 6 });

      for (const [axis, side] of [
        ['x', 'width'],
        ['y', 'height'],
      ]) {
        const start = frame[side] / 2 + zoom[axis] + (region[axis] - 0.5) * page[side] * zoom.scale;
        expect(start).toBeGreaterThan(-TOLERANCE);
        expect(start + region[side] * page[side] * zoom.scale).toBeLessThan(frame[side] + TOLERANCE);
      }
    }),
    { seed: 1 },
  );
});
