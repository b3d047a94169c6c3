import { advance, between, gap, heading, type Vector } from './plane';

const STEP_M = 20;
const MAX_STEPS = 60;
const QUAY_M = 12;
const BANK_REACH_M = 300;

export interface River {
  widthM: number;
  course: Vector[];
}

/** A handle no longer than the shorter leg allows keeps a long straight street from bowing. */
function handle(before: Vector | undefined, at: Vector, after: Vector): Vector {
  if (!before) return between(at, after, 1 / 3);
  const tangent = heading(heading(at, before), heading(at, after));
  return advance(at, tangent, Math.min(gap(before, at) / 2, gap(at, after) / 3));
}

/** A curve through the very points given. A course that ends where it began closes smoothly. */
export function smooth(course: Vector[]): Vector[] {
  const [first, last] = [course[0], course.at(-1)];
  const closed = first && last && gap(first, last) === 0;
  return course.flatMap((from, index) => {
    const to = course[index + 1];
    if (!to) return [from];
    const out = handle(course[index - 1] ?? (closed ? course.at(-2) : undefined), from, to);
    const into = handle(course[index + 2] ?? (closed ? course[1] : undefined), to, from);
    const steps = Math.min(MAX_STEPS, Math.ceil(gap(from, to) / STEP_M));
    return Array.from({ length: steps }, (_, step) => {
      const mix = (a: Vector, b: Vector) => between(a, b, step / steps);
      const middle = mix(out, into);
      return mix(mix(mix(from, out), middle), mix(middle, mix(into, to)));
    });
  });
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

/**
 * An embankment bends with its river between anchors, where a straight line would cross the water.
 * Null when no river runs by all the anchors.
 */
export function alongBank(anchors: Vector[], rivers: River[]): Vector[] | null {
  const [nearest] = rivers
    .map(({ course, widthM }) => {
      const bank = widthM / 2 + QUAY_M;
      const feet = anchors.map((anchor) => {
        const index = nearestIndex(course, anchor);
        const { at, left } = leftOf(course, index);
        const offset = (anchor.x - at.x) * left.x + (anchor.y - at.y) * left.y;
        return { index, offset, miss: Math.abs(gap(anchor, at) - bank) };
      });
      return { course, bank, feet, miss: Math.max(...feet.map((foot) => foot.miss)) };
    })
    .sort((a, b) => a.miss - b.miss);
  if (!nearest || nearest.miss > BANK_REACH_M) return null;

  const { course, bank, feet } = nearest;
  const side = feet.reduce((sum, foot) => sum + foot.offset, 0) < 0 ? -1 : 1;
  const indexes = feet.map((foot) => foot.index);
  const start = Math.min(...indexes);
  return course.slice(start, Math.max(...indexes) + 1).map((_, step) => {
    const { at, left } = leftOf(course, start + step);
    return advance(at, left, side * bank);
  });
}

/** The part of a curve between two of its points; on a ring, the shorter way round. */
export function stretch(curve: Vector[], ends: [Vector, Vector]): Vector[] {
  const [from = [], to = []] = ends.map((end) =>
    curve.flatMap((at, index) => (gap(at, end) === 0 ? [index] : [])),
  );
  const parts = from.flatMap((a) => to.map((b) => curve.slice(Math.min(a, b), Math.max(a, b) + 1)));
  return parts.sort((a, b) => a.length - b.length)[0] ?? [];
}
