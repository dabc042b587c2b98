// Draws the app's mark and writes every icon and splash image from it.
// Run `node scripts/draw-icons.mjs` after a change, and commit what it writes.
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = new URL('../', import.meta.url);
const sharp = createRequire(new URL('server/', root))('sharp');

const GREEN = '#327B59';
const WHITE = '#FFFFFF';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/HongKongLifeQ/Images.xcassets';

// On a grid of 100: a speech bubble that is also a Q, with a junk cut out of it.
const BUBBLE =
  'M50,20a30,30 0 1 0 13.5,56.8L77.5,80.4a2.4,2.4 0 0 0 2.9,-2.9L76.8,63.5A30,30 0 0 0 50,20Z';
const MAINSAIL =
  'M48.5,30.5Q58,33 62.3,38.6L48.5,40ZM48.5,41.8L63.4,40.3Q66,44.2 66.8,48.3L48.5,48.8ZM48.5,50.6L67.1,50.1Q67.5,53.6 66.8,57.4H48.5Z';
const FORESAIL =
  'M45.8,37.5V46.6L37.3,46Q40.2,40.6 45.8,37.5ZM45.8,48.4V57.4H34.4Q34.4,52.2 36.5,47.8Z';
const HULL = 'M32.5,60H68Q65.4,68 58,68H42.5Q35.4,68 32.5,60Z';
const MARK = BUBBLE + MAINSAIL + FORESAIL + HULL;
const DISC = 'M50,0a50,50 0 0 0 0,100a50,50 0 0 0 0,-100Z';

function svg(cornerRadius) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${cornerRadius}" fill="${GREEN}"/>
  <path fill="${WHITE}" fill-rule="evenodd" d="${MARK}"/>
</svg>
`;
}

function png(cornerRadius, sidePx) {
  const image = sharp(Buffer.from(svg(cornerRadius)), {
    density: (72 * sidePx) / 100,
  }).resize(sidePx);
  // The App Store refuses an icon with an alpha channel.
  return (cornerRadius === 0 ? image.removeAlpha() : image).png().toBuffer();
}

/** The grid of 100, centred and `gridDp` wide, on a canvas of `sideDp`. */
function vector(sideDp, gridDp, shapes) {
  const scale = gridDp / 100;
  const margin = (sideDp - gridDp) / 2;
  const paths = shapes.map(
    ([colour, path]) =>
      `        <path android:fillColor="${colour}" android:fillType="evenOdd" android:pathData="${path}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sideDp}dp" android:height="${sideDp}dp"
    android:viewportWidth="${sideDp}" android:viewportHeight="${sideDp}">
    <group android:scaleX="${scale}" android:scaleY="${scale}" android:translateX="${margin}" android:translateY="${margin}">
${paths.join('\n')}
    </group>
</vector>
`;
}

const mark = [WHITE, MARK];
const files = {
  'web/public/icon.svg': svg(22),
  [`${IOS}/AppIcon.appiconset/icon.png`]: png(0, 1024),
  [`${IOS}/SplashLogo.imageset/logo@2x.png`]: png(50, 224),
  [`${IOS}/SplashLogo.imageset/logo@3x.png`]: png(50, 336),
  // For Android 7, which has no adaptive icons.
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`]: png(22, 192),
  [`${ANDROID}/drawable/ic_launcher_foreground.xml`]: vector(108, 72, [mark]),
  [`${ANDROID}/drawable/ic_notification.xml`]: vector(24, 36, [mark]),
  [`${ANDROID}/drawable/splash_logo.xml`]: vector(288, 112, [
    [GREEN, DISC],
    mark,
  ]),
};

for (const [name, content] of Object.entries(files)) {
  const path = fileURLToPath(new URL(name, root));
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await content);
}
