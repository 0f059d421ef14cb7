/** Imports each date-fns function from its own file, since Metro would bundle all 250. */
function dateFnsByFile({ types: t }) {
  return {
    visitor: {
      ImportDeclaration(path) {
        const { source, specifiers, importKind } = path.node;
        if (source.value !== 'date-fns' || importKind === 'type') return;
        path.replaceWithMultiple(
          specifiers
            .filter((specifier) => specifier.importKind !== 'type')
            .map((specifier) =>
              t.importDeclaration(
                [specifier],
                t.stringLiteral(`date-fns/${specifier.imported.name}`),
              ),
            ),
        );
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    dateFnsByFile,
    // The same for Paper's components.
    'react-native-paper/babel',
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin',
  ],
};
