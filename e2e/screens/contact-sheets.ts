import sharp from 'sharp';

// Larger than this, a viewer scales a sheet down until its text blurs.
const MOST_PX = 2000;
const LABEL_PX = 26;
const GAP_PX = 8;
const WIDEST_CELL_PX = 650;

const labelOf = (text, width) =>
  Buffer.from(
    `<svg width="${width}" height="${LABEL_PX}"><text x="4" y="19" font-family="sans-serif" font-size="15" fill="white">${text}</text></svg>`,
  );

/** Tiles `{ label, png }` pictures of one size into `<prefix>-1.png` and on, and gives the files' names. */
export async function writeContactSheets(pictures, size, prefix) {
  const width = Math.min(size.width, WIDEST_CELL_PX);
  const cellWidth = width + GAP_PX;
  const cellHeight = Math.round((size.height * width) / size.width) + LABEL_PX;
  const columns = Math.floor(MOST_PX / cellWidth);
  const perSheet = columns * Math.floor(MOST_PX / cellHeight);

  const files = [];
  for (let first = 0; first < pictures.length; first += perSheet) {
    const shown = pictures.slice(first, first + perSheet);
    const layers = await Promise.all(
      shown.map(async ({ label, png }, index) => {
        const left = (index % columns) * cellWidth;
        const top = Math.floor(index / columns) * cellHeight;
        const input = await sharp(png).resize(width).toBuffer();
        return [
          { input: labelOf(label, width), left, top },
          { input, left, top: top + LABEL_PX },
        ];
      }),
    );
    const file = `${prefix}-${files.length + 1}.png`;
    await sharp({
      create: {
        width: Math.min(columns, shown.length) * cellWidth,
        height: Math.ceil(shown.length / columns) * cellHeight,
        channels: 3,
        background: '#556',
      },
    })
      .composite(layers.flat())
      .toFile(file);
    files.push(file);
  }
  return files;
}
