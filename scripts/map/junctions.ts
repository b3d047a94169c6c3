import { advance, gap, heading, type Vector } from './plane';

const MAX_REACH_M = 450;
/** An end this little past a crossing has already met it. */
const OVERSHOOT_M = 25;

const cross = (a: Vector, b: Vector) => a.x * b.y - a.y * b.x;
const minus = (a: Vector, b: Vector): Vector => ({ x: a.x - b.x, y: a.y - b.y });

function metresToCrossing(start: Vector, direction: Vector, lines: Vector[][]): number {
  let nearest = Infinity;
  for (const line of lines) {
    line.forEach((to, index) => {
      const from = line[index - 1] ?? to;
      const [side, lead] = [minus(to, from), minus(from, start)];
      const share = cross(lead, direction) / cross(direction, side);
      const metres = cross(lead, side) / cross(direction, side);
      if (share >= 0 && share <= 1 && metres > -OVERSHOOT_M) nearest = Math.min(nearest, metres);
    });
  }
  return nearest;
}

/** A street's last house is short of its corner, so each end runs on to a road just ahead. */
export function runOn(street: Vector[], roads: Vector[][], rivers: Vector[][]): Vector[] {
  const others = roads.filter((road) => road !== street);
  function corner(line: Vector[]): Vector[] {
    const [start, before, end] = [line[0], line.at(-2), line.at(-1)];
    if (!start || !before || !end) return [];
    if (others.some((road) => road.some((at) => gap(at, end) < OVERSHOOT_M))) return [];
    const direction = heading(before, end);
    const metres = metresToCrossing(end, direction, others);
    const water = metresToCrossing(end, direction, rivers);
    const reach = Math.min(MAX_REACH_M, gap(start, end) / 3, water);
    return metres > 0 && metres < reach ? [advance(end, direction, metres)] : [];
  }
  return [...corner(street.toReversed()), ...street, ...corner(street)];
}
