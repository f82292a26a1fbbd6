import { range } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { normalizePath } from 'vite';

const require = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = require.resolve(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
const ICON_FONT = require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`);
const TEXT_FONTS = ['Medium', 'SemiBold'].map((weight) =>
  path.resolve(`assets/fonts/Barlow-${weight}.ttf`),
);

/** The letters of the app's four languages, with punctuation and signs. */
const WESTERN = [
  [0x20, 0xff],
  [0x152, 0x153],
  [0x2000, 0x22ff],
];

/** The other Latin letters, which a browser fetches when a name holds one. */
const EXTENDED = [
  [0x100, 0x151],
  [0x154, 0x1eff],
];

/** Keeps what ordinary text uses, and tabular figures. Small capitals and the like go. */
const SUBSET = {
  targetFormat: 'woff2',
  noHinting: true,
  keepFeatures: ['ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'],
};

const familyOf = (file) => path.parse(file).name;

function fontFace(file, url, descriptors = '') {
  return `@font-face{font-family:${familyOf(file)};src:url("${url}");${descriptors}}`;
}

/** Every icon whose name stands as a string in the source. A few of those are just words. */
function usedGlyphs() {
  const strings = new Set(
    readdirSync('src', { recursive: true })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .flatMap(
        (file) =>
          readFileSync(path.join('src', file), 'utf8').match(/(?<=['"`])[a-z\d-]+(?=['"`])/g) ?? [],
      ),
  );
  return Object.fromEntries(
    Object.entries(require(GLYPH_MAP)).filter(([name]) => strings.has(name)),
  );
}

function textSubset(file, ranges) {
  const unicodeRange = ranges.map((ends) => `U+${ends.map((end) => end.toString(16)).join('-')}`);
  return {
    file,
    codePoints: ranges.flatMap(([first, last]) => range(first, last + 1)),
    descriptors: `font-display:swap;unicode-range:${unicodeRange}`,
    isPreloaded: ranges === WESTERN,
  };
}

/** The dev server has whole fonts, so that a newly named icon shows at once. */
const wholeFonts = {
  name: 'whole-fonts',
  apply: 'serve',
  transformIndexHtml() {
    const faces = [...TEXT_FONTS, ICON_FONT].map((file) =>
      fontFace(file, path.posix.join('/@fs', normalizePath(file))),
    );
    return [{ tag: 'style', children: faces.join(''), injectTo: 'head' }];
  },
};

function subsetFonts() {
  let base, glyphs, subsets;
  return {
    name: 'subset-fonts',
    apply: 'build',
    enforce: 'pre',
    configResolved(config) {
      base = config.base;
      glyphs = usedGlyphs();
    },
    load: {
      filter: { id: normalizePath(GLYPH_MAP) },
      handler: () => JSON.stringify(glyphs),
    },
    async renderStart() {
      const { default: subsetFont } = await import('subset-font');
      const wanted = [
        ...TEXT_FONTS.flatMap((file) => [textSubset(file, WESTERN), textSubset(file, EXTENDED)]),
        { file: ICON_FONT, codePoints: Object.values(glyphs), isPreloaded: true },
      ];
      subsets = await Promise.all(
        wanted.map(async (subset) => {
          const text = String.fromCodePoint(...subset.codePoints);
          const source = await subsetFont(readFileSync(subset.file), text, SUBSET);
          const asset = this.emitFile({
            type: 'asset',
            name: `${familyOf(subset.file)}.woff2`,
            source,
          });
          return { ...subset, url: base + this.getFileName(asset) };
        }),
      );
    },
    transformIndexHtml() {
      const faces = subsets.map(({ file, url, descriptors }) => fontFace(file, url, descriptors));
      const preloads = subsets
        .filter(({ isPreloaded }) => isPreloaded)
        .map(({ url }) => ({ rel: 'preload', as: 'font', href: url, crossorigin: true }));
      return [
        ...preloads.map((attrs) => ({ tag: 'link', attrs, injectTo: 'head' })),
        { tag: 'style', children: faces.join(''), injectTo: 'head' },
      ];
    },
  };
}

/** Declares the page's fonts. A build holds only the icons that the source names, in WOFF2. */
export function fonts() {
  return [wholeFonts, subsetFonts()];
}
