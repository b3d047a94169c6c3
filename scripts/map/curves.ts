import { advance, between, gap, heading, type Vector } from './plane';

const STEP_M = 20;
const MAX_STEPS = 60;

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

/** The part of a curve between two of its points; on a ring, the shorter way round. */
export function stretch(curve: Vector[], ends: [Vector, Vector]): Vector[] {
  const [from = [], to = []] = ends.map((end) =>
    curve.flatMap((at, index) => (gap(at, end) === 0 ? [index] : [])),
  );
  const parts = from.flatMap((a) => to.map((b) => curve.slice(Math.min(a, b), Math.max(a, b) + 1)));
  return parts.sort((a, b) => a.length - b.length)[0] ?? [];
}
