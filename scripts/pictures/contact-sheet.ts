import path from 'node:path';
import sharp from 'sharp';

const COLUMNS = 6;
const CELL = 250;

function cell(file: string): Promise<Buffer> {
  const label = `<svg width="${CELL}" height="20"><text x="50%" y="14" text-anchor="middle" font-family="sans-serif" font-size="13" fill="#FFFFFF">${path.parse(file).name}</text></svg>`;
  return sharp(file)
    .resize(CELL, CELL, { fit: 'contain', background: '#12301A' })
    .flatten({ background: '#12301A' })
    .composite([{ input: Buffer.from(label), gravity: 'south' }])
    .png()
    .toBuffer();
}

/** Lays the rendered files out in a labelled grid. */
export async function writeContactSheet(pictureFiles: string[], target: string): Promise<void> {
  await sharp(await Promise.all(pictureFiles.map(cell)), { join: { across: COLUMNS } }).toFile(
    target,
  );
}
