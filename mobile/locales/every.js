// Metro finds the catalogues, so a feature's words are added by adding its two files.
export const EVERY_CATALOGUE = {
  screens: require.context('.', true, /\.json$/),
  rules: require.context('../../rules/locales', true, /\.json$/),
};
