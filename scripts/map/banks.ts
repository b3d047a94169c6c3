import { advance, gap, heading, type Vector } from './plane';

const QUAY_M = 12;
const BANK_REACH_M = 300;

interface River {
  width: number;
  curve: Vector[];
}

function nearestIndex(curve: Vector[], point: Vector): number {
  const gaps = curve.map((at) => gap(at, point));
  return gaps.indexOf(Math.min(...gaps));
}

function leftOf(curve: Vector[], index: number): { at: Vector; left: Vector } {
  const at = curve[index] ?? { x: 0, y: 0 };
  const { x, y } = heading(curve[index - 1] ?? at, curve[index + 1] ?? at);
  return { at, left: { x: -y, y: x } };
}

/** Blends the anchors' distances from the river, the nearest anchor counting most. */
function offsetAt(index: number, feet: { index: number; offset: number }[]): number {
  let [sum, weights] = [0, 0];
  for (const foot of feet) {
    const weight = 1 / (1 + (foot.index - index) ** 2);
    sum += weight * foot.offset;
    weights += weight;
  }
  return sum / weights;
}

/**
 * An embankment bends with its river between anchors, where a straight line would cross the water.
 * Null when no river runs by all the anchors.
 */
export function alongBank(anchors: Vector[], rivers: River[]): Vector[] | null {
  const [nearest] = rivers
    .map(({ curve, width }) => {
      const bank = width / 2 + QUAY_M;
      const feet = anchors.map((anchor) => {
        const index = nearestIndex(curve, anchor);
        const { at, left } = leftOf(curve, index);
        const offset = (anchor.x - at.x) * left.x + (anchor.y - at.y) * left.y;
        return { index, offset, miss: Math.abs(gap(anchor, at) - bank) };
      });
      return { curve, bank, feet, miss: Math.max(...feet.map((foot) => foot.miss)) };
    })
    .sort((a, b) => a.miss - b.miss);
  if (!nearest || nearest.miss > BANK_REACH_M) return null;

  const { curve, bank, feet } = nearest;
  const side = feet.reduce((sum, foot) => sum + foot.offset, 0) < 0 ? -1 : 1;
  const indexes = feet.map((foot) => foot.index);
  const start = Math.min(...indexes);
  return curve.slice(start, Math.max(...indexes) + 1).map((_, step) => {
    const { at, left } = leftOf(curve, start + step);
    return advance(at, left, side * Math.max(bank, side * offsetAt(start + step, feet)));
  });
}
