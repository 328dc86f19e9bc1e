import { mkdirSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './support/prerequisites';
import { FLAME_CORE, FLAME_OUTLINE } from '../libs/common/flameShape';
import { FLAME_COLORS, WHITE } from '../libs/common/palette';

// Draws both platforms' icons and launch art from the app's own flame.

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Daywick/Images.xcassets';
const { tip, base, core } = FLAME_COLORS;

const flameSvg = (
  size: number,
) => `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
  <defs><linearGradient id="fire" x1="0" y1="0" x2="0" y2="1"><stop offset="0" stop-color="${tip}"/><stop offset="1" stop-color="${base}"/></linearGradient></defs>
  <path d="${FLAME_OUTLINE}" fill="url(#fire)"/>
  <path d="${FLAME_CORE}" fill="${core}"/>
</svg>
`;

const vectorDrawable = (
  dp: number,
  margin: number,
  paths: string,
) => `<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
  android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${100 + 2 * margin}" android:viewportHeight="${100 + 2 * margin}">
  <group android:translateX="${margin}" android:translateY="${margin}">
    ${paths}
  </group>
</vector>
`;

const LIT_PATHS = `<path android:pathData="${FLAME_OUTLINE}">
      <aapt:attr name="android:fillColor">
        <gradient android:type="linear" android:startX="50" android:startY="0" android:endX="50" android:endY="100" android:startColor="${tip}" android:endColor="${base}" />
      </aapt:attr>
    </path>
    <path android:pathData="${FLAME_CORE}" android:fillColor="${core}" />`;

const SILHOUETTE = `<path android:pathData="${FLAME_OUTLINE}${FLAME_CORE}" android:fillType="evenOdd" android:fillColor="${WHITE}" />`;

const PICTURES = [
  // The App Store refuses an icon with transparency, and rounds the corners itself.
  { path: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024, round: false },
  // For Android 7, which has no adaptive icons.
  { path: `${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`, size: 192, round: true },
];

async function drawIcons() {
  mkdirSync(`${IOS}/Flame.imageset`, { recursive: true });
  writeFileSync(`${IOS}/Flame.imageset/flame.svg`, flameSvg(96));
  writeFileSync(
    `${ANDROID}/drawable/ic_launcher_foreground.xml`,
    vectorDrawable(108, 50, LIT_PATHS),
  );
  writeFileSync(`${ANDROID}/drawable/ic_notification.xml`, vectorDrawable(24, 4, SILHOUETTE));

  const browser = await chromium.launch(chromiumOptions());
  for (const { path, size, round } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const ground = `background: radial-gradient(#17836F, #0B4A40 75%); border-radius: ${round ? 50 : 0}%`;
    await page.setContent(
      `<div style="position: fixed; inset: 0; display: grid; place-items: center; ${ground}">${flameSvg(size * 0.62)}</div>`,
    );
    await page.screenshot({ path, omitBackground: round });
  }
  await browser.close();
}

drawIcons();
