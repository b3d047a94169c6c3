import { glossy, grainy, mottled, plump } from './effects';
import { across, dark, down, light, lit } from './paint';
import { type Art, at, box, inside, line, shape, slab, slant, times } from './svg';

/** The layers that a cut shows, as a wide strip that hangs from the origin. */
type Section = { height: number; art: Art };
/** A stratum with a `crumb` colour is speckled with it. */
export type Stratum = readonly [height: number, color: string, crumb?: string];

/** Strata from top to bottom, and what is stuck in them. */
export function section(strata: Stratum[], ...pieces: Art[]): Section {
  let height = 0;
  const bands = strata.map(([thickness, color, crumb], i) => {
    const band = shape(
      `M${-100 - (i % 3) * 9} ${height - 1}q10 -1.6 20 0${'t20 0'.repeat(10)}v${thickness + 3}h-220Z`,
      color,
    );
    height += thickness;
    return crumb ? grainy(crumb, band) : band;
  });
  return { height, art: [bands, pieces] };
}

const face = ({ height, art }: Section, width: number, shade: string): Art =>
  inside(
    box(0, height / 2, width, height, 2, '#000000'),
    art,
    box(0, height / 2, width, height, 0, shade),
  );

/** A slice of a round cake that stands on a `plate`. The toppings' origin is the middle of its top. */
export const wedge = (cut: Section, top: string, ...toppings: Art[]): Art =>
  at(0, 37 - cut.height, [
    plump(
      2.5,
      slant(-0.1, face(cut, 152, across('#FFFFFF10', '#5A2A0000', '#5A2A0030'))),
      slab('M-75 7L30-52Q68-38 75-8Z', lit(light(top, 0.16), top, dark(top, 0.1)), 1.5),
    ),
    line('M-72 7L72-7.5', light(top, 0.35), 1.4),
    at(24, -22, toppings),
  ]);

/** A square piece seen from its corner, placed as a `wedge` is. */
export const block = (cut: Section, top: string, ...toppings: Art[]): Art =>
  at(0, 36 - cut.height, [
    plump(
      2.5,
      at(-26, 7, slant(0.25, face(cut, 93, '#FFFFFF08'))),
      at(46, 3, slant(-0.6, face(cut, 53, '#4A1E0048'))),
      slab('M-71-5L-20-36 71-13 20 18Z', lit(light(top, 0.14), top, dark(top, 0.1)), 1.5),
    ),
    at(0, -9, toppings),
  ]);

/** A long loaf with the cross-section `outline`, which runs back and to the right of the origin. */
export const loaf = (outline: string, crust: string): Art =>
  glossy(
    5,
    mottled(
      dark(crust, 0.2),
      times(46, (i) =>
        at(90 - i * 2, i - 45, shape(outline, down(light(crust, 0.12), crust, dark(crust, 0.3)))),
      ),
    ),
  );
