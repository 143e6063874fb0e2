/** Files in assets/fonts/, each named by its PostScript name. */
const FONT_NAMES = [
  'CMUSerif-Roman',
  'IBMPlexMono-Regular',
  'Spectral-Regular',
];

export async function loadFonts(): Promise<void> {
  await Promise.all(
    FONT_NAMES.map(async name => {
      const font = new FontFace(name, `url(/fonts/${name}.ttf)`);
      document.fonts.add(await font.load());
    }),
  );
}
