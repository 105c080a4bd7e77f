import { extendStroke, SHEET } from '../../src/controls/signatureInk';
import {
  dragFrame,
  edgesAt,
} from '../../src/features/media/capture/cropGeometry';

describe('the crop frame', () => {
  const photo = { width: 300, height: 400 };
  const frame = { left: 50, top: 50, right: 250, bottom: 350 };
  const drag = (from, dx, dy) =>
    dragFrame(frame, edgesAt(frame, from), { dx, dy }, photo);

  test('a corner moves two edges, and a side one', () => {
    expect(drag({ x: 60, y: 40 }, 20, 30)).toEqual({
      ...frame,
      left: 70,
      top: 80,
    });
    expect(drag({ x: 245, y: 200 }, -20, 30)).toEqual({ ...frame, right: 230 });
  });

  test('it cannot leave the photo, or turn inside out', () => {
    expect(drag({ x: 150, y: 200 }, 999, -999)).toEqual({
      left: 100,
      top: 0,
      right: 300,
      bottom: 300,
    });
    expect(drag({ x: 50, y: 350 }, 999, 999)).toEqual({
      ...frame,
      left: 186,
      bottom: 400,
    });
  });
});

describe('a signature stroke', () => {
  const padWidth = SHEET.width / 2;
  const strokeOf = touches =>
    touches.reduce(
      (stroke, touch) => extendStroke(stroke, touch, padWidth),
      [],
    );

  test('a slow or resting finger adds few points, all whole numbers', () => {
    const creep = Array.from({ length: 1000 }, (_, i) => ({
      x: 10 + i / 100,
      y: 20.2,
    }));
    expect(strokeOf(creep)).toEqual([20, 24, 28, 32, 36, 40].map(x => [x, 40]));
  });

  test('a finger that leaves the pad stays on its edge', () => {
    expect(strokeOf([{ x: -5, y: 999 }])).toEqual([[0, SHEET.height]]);
  });
});
