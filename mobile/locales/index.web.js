// A browser starts with a volunteer's words. The rest come with the hosts' screens.
export const FIRST_CATALOGUES = {
  screens: require.context('.', true, /\/(account|common|door|events)\.json$/),
  rules: require.context('../../rules/locales', true, /\/(common|fields|phone)\.json$/),
};
