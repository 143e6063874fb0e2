import { writeFileSync } from 'node:fs';
import initializeCanvasKit from 'canvaskit-wasm';

import { type PngOptions, renderPng } from './renderPng';
import { renderVectorDrawable } from './renderVectorDrawable';

const IOS_DIRECTORY = 'ios/Tactus/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';

const ICON_LOGO_RATIO = 0.78;
const LAUNCH_LOGO_SIZE_DP = 128;
const ANDROID_ICON_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

/** Draws the app icons and launch logos into ios/ and android/. */
async function buildIcons(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  const writePng = (filePath: string, options: PngOptions) =>
    writeFileSync(filePath, renderPng(canvasKit, options));
  const icon = { logoRatio: ICON_LOGO_RATIO, color: 'white' } as const;

  writePng(`${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`, {
    ...icon,
    sizePx: 1024,
    background: 'square',
  });
  for (const scale of [2, 3]) {
    for (const color of ['black', 'white'] as const) {
      writePng(`${IOS_DIRECTORY}/LaunchLogo.imageset/${color}@${scale}x.png`, {
        sizePx: LAUNCH_LOGO_SIZE_DP * scale,
        logoRatio: 1,
        color,
      });
    }
  }

  // Android 7 has no adaptive icons.
  for (const [density, sizePx] of Object.entries(ANDROID_ICON_SIZES_PX)) {
    writePng(`${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`, {
      ...icon,
      sizePx,
      background: 'circle',
    });
  }
  // A launcher shows the middle 72 dp of 108, and always keeps a 66 dp circle.
  writeFileSync(
    `${ANDROID_DIRECTORY}/drawable/ic_launcher_foreground.xml`,
    renderVectorDrawable({ sizeDp: 108, logoSizeDp: 56, color: '#FFFFFF' }),
  );
  // The system launch screen shows a 288 dp image, masked to a 192 dp circle.
  writeFileSync(
    `${ANDROID_DIRECTORY}/drawable/launch_logo.xml`,
    renderVectorDrawable({
      sizeDp: 288,
      logoSizeDp: LAUNCH_LOGO_SIZE_DP,
      color: '@color/foreground',
    }),
  );
}

void buildIcons();
