// A gradient's id spells out its kind and colours, so drawings stay plain values with no registry.
const GRADIENTS = {
  down: ['linearGradient', 'x2="0" y2="1"'],
  across: ['linearGradient', ''],
  outward: ['radialGradient', ''],
  lit: ['radialGradient', 'cx=".38" cy=".28" r=".8"'],
} as const;

type Kind = keyof typeof GRADIENTS;
type Gradient = (...colors: string[]) => string;

const gradient =
  (kind: Kind): Gradient =>
  (...colors) =>
    `url(#${kind}${colors.join('').replaceAll('#', '_')})`;

export const down: Gradient = gradient('down');
export const across: Gradient = gradient('across');
export const outward: Gradient = gradient('outward');
/** Spreads from the upper left, where every picture's light comes from. */
export const lit: Gradient = gradient('lit');

/** The definitions of all the gradients that some markup paints with. */
export function gradientsIn(markup: string): string[] {
  return [...new Set(markup.match(/(?<=url\(#)[a-z]+(_\w+)+/g))].map((id) => {
    const [kind, ...colors] = id.split('_');
    const [tag, geometry] = GRADIENTS[kind as Kind];
    const stops = colors.map(
      (color, i) => `<stop offset="${i / (colors.length - 1)}" stop-color="#${color}"/>`,
    );
    return `<${tag} id="${id}" ${geometry}>${stops.join('')}</${tag}>`;
  });
}

const mapChannels = (color: string, change: (level: number) => number): string =>
  `#${Buffer.from(Buffer.from(color.slice(1), 'hex').map((byte) => change(byte / 255) * 255)).toString('hex')}`;

export const light = (color: string, amount = 0.3): string =>
  mapChannels(color, (level) => level + (1 - level) * amount);

/** Deepens the hue as it darkens: food shaded with grey looks stale. */
export const dark = (color: string, amount = 0.3): string =>
  mapChannels(color, (level) => level ** (1 + amount) * (1 - amount * 0.7));

export const ball = (color: string): string => lit(light(color, 0.25), color, dark(color));

export const barrel = (color: string): string =>
  across(dark(color, 0.12), light(color, 0.18), color, dark(color, 0.12), dark(color, 0.36));

export const CHOCOLATE = '#542613';
export const DOUGH = '#FBEFD2';
export const GOLD: string = lit('#FFEC99', '#F5C518', '#D99400');
export const CRUST: string = lit('#F3B04C', '#D9822B', '#A9531A');
export const STEEL: string = across('#9AA5AE', '#FFFFFF', '#CBD3D9', '#A3AEB7', '#6F7B85');
