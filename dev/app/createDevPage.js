/** `http:` reaches the emulators, and Fast Refresh needs `ws:` and `'unsafe-eval'`. */
const ADDED_SOURCES_BY_DIRECTIVE = {
  'script-src': "'unsafe-eval'",
  'connect-src': 'ws: http:',
  'img-src': 'http:',
  'media-src': 'http:',
};

/**
 * Returns `productionHtml` with the Content Security Policy that development needs.
 * @param {string} productionHtml
 */
module.exports = function createDevPage(productionHtml) {
  return productionHtml.replace(/(?<=; )([a-z]+-src) [^;"]+/g, (directive, name) =>
    name in ADDED_SOURCES_BY_DIRECTIVE ? `${directive} ${ADDED_SOURCES_BY_DIRECTIVE[name]}` : directive,
  );
};
