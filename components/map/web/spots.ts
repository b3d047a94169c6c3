interface Pixel {
  x: number;
  y: number;
}

/** Where the middle of a name goes, and its slope in radians. */
export interface Spot extends Pixel {
  angle: number;
}

const STEP = 12;
/** How far a line may stray from the straight name that lies on it. */
const MAX_BOW = 5;
const CELL = 6;

const distance = (a: Pixel, b: Pixel) => Math.hypot(b.x - a.x, b.y - a.y);

function evenSteps(line: Pixel[]): Pixel[] {
  const steps: Pixel[] = [];
  let along = 0;
  line.forEach((to, index) => {
    const from = line[index - 1] ?? to;
    const length = distance(from, to);
    for (; along < length; along += STEP) {
      const share = along / length;
      steps.push({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
    }
    along -= length;
  });
  return steps;
}

/** The stretches of a line that are straight enough to carry a name, from its middle outwards. */
export function spotsAlong(line: Pixel[], length: number): Spot[] {
  const steps = evenSteps(line);
  const reach = Math.max(1, Math.floor(length / 2 / STEP));
  const spots: Spot[] = [];
  for (let turn = 0; turn <= steps.length; turn++) {
    const index = Math.floor(steps.length / 2) + (turn % 2 ? -1 : 1) * Math.ceil(turn / 2);
    const [from, middle, to] = [steps[index - reach], steps[index], steps[index + reach]];
    if (!from || !middle || !to) continue;
    const chord = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    if (distance(middle, chord) > MAX_BOW) continue;
    // The arctangent of the slope never turns a name upside down.
    spots.push({ x: middle.x, y: middle.y, angle: Math.atan((to.y - from.y) / (to.x - from.x)) });
  }
  return spots;
}

/** Hands out room for names, first come first served. */
export class Room {
  private readonly taken = new Map<number, Set<number>>();
  private readonly named = new Map<string, Pixel[]>();

  /** Takes the spot, unless another name is there or the same one is within `apart` pixels. */
  claim(
    spot: Spot,
    name: { text: string; length: number; height: number; apart: number },
  ): boolean {
    const twins = this.named.get(name.text) ?? [];
    // Spots come in order along a line, so the latest twin is the likeliest to be near.
    if (twins.findLast((twin) => distance(twin, spot) < name.apart)) return false;

    const [cos, sin] = [Math.cos(spot.angle), Math.sin(spot.angle)];
    const cells: [number, number][] = [];
    for (let along = -name.length / 2; along <= name.length / 2; along += CELL - 1) {
      for (let across = -name.height / 2; across <= name.height / 2; across += CELL - 1) {
        const column = Math.floor((spot.x + along * cos - across * sin) / CELL);
        const row = Math.floor((spot.y + along * sin + across * cos) / CELL);
        if (this.taken.get(row)?.has(column)) return false;
        cells.push([row, column]);
      }
    }
    for (const [row, column] of cells) {
      this.taken.set(row, (this.taken.get(row) ?? new Set<number>()).add(column));
    }
    this.named.set(name.text, [...twins, spot]);
    return true;
  }
}
