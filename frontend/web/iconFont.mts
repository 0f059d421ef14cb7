import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const ICONS = '@react-native-vector-icons/material-design-icons';
const MODULE = '\0icon-font';
const require = createRequire(import.meta.url);

function quotedWords(folder: string): Set<string> {
  const code = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8'));
  return new Set(code.join().match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
}

/**
 * The icon font is 1.3 MB. This stands in for its package, with only the glyphs whose names are
 * written out in `sourceFolder`.
 */
export function iconFont(sourceFolder: string): Plugin {
  return {
    name: 'icon-font',
    enforce: 'pre',
    resolveId: (id) => (id.startsWith(ICONS) ? MODULE : null),
    async load(id) {
      if (id !== MODULE) return null;
      const words = quotedWords(sourceFolder);
      const used = Object.entries<number>(require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`))
        .filter(([name]) => words.has(name))
        .map(([name, point]) => [name, String.fromCodePoint(point)]);
      const source = await subsetFont(
        readFileSync(require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`)),
        used.map(([, glyph]) => glyph).join(''),
        { targetFormat: 'woff2' },
      );
      const file = this.emitFile({ type: 'asset', name: 'icons.woff2', source });
      return `
        import { createElement } from 'react';
        import { Text } from 'react-native';
        const glyphs = ${JSON.stringify(Object.fromEntries(used))};
        const font = new FontFace('Icons', 'url(' + import.meta.ROLLUP_FILE_URL_${file} + ')', { display: 'block' });
        document.fonts.add(font);
        export default ({ name, size, color, style, ...props }) => createElement(Text, {
          ...props,
          dataSet: { glyph: glyphs[name] },
          style: [{ fontFamily: 'Icons', fontSize: size, lineHeight: size, width: size, flexShrink: 0, color }, style],
        });`;
    },
  };
}
