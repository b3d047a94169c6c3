import { collections } from './catalogue';

/** The source of assets/pictures/index.ts. Metro bundles only what a literal `require` names. */
export function assetIndex(): string {
  const declarations = Object.entries(collections).map(([name, { folder, pictures }]) => {
    // Screens name cutouts in code, so their keys stay literal; the other keys come from data.
    const [type, cast] = name === 'cutouts' ? ['', ' as number'] : [': Record<string, number>', ''];
    const entries = Object.keys(pictures).map(
      (key) => `'${key}': require('./${folder}/${key}.webp')${cast},`,
    );
    return `export const ${name}${type} = {\n${entries.join('\n')}};`;
  });
  return [
    '// Written by `npm run pictures` from the drawings in scripts/pictures.',
    ...declarations,
  ].join('\n\n');
}
