const { expo } = require('../../app.json');

// Config plugins only affect native builds, which are made from the repository root.
const { plugins, locales, ...config } = expo;

module.exports = JSON.parse(JSON.stringify(config).replaceAll('"./assets/', '"../../assets/'));
