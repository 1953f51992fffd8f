const { cpSync, readFileSync, writeFileSync } = require('node:fs');
const { resolve } = require('node:path');

const createDevPage = require('./createDevPage');
const config = require('../../createMetroConfig')(__dirname);

const repositoryRoot = resolve(__dirname, '../..');
config.watchFolders = [repositoryRoot];

// Expo reads the page template only from a directory inside the project.
const productionHtml = readFileSync(resolve(repositoryRoot, 'public/index.html'), 'utf8');
cpSync(resolve(repositoryRoot, 'public'), resolve(__dirname, 'public'), { recursive: true });
writeFileSync(resolve(__dirname, 'public/index.html'), createDevPage(productionHtml));

module.exports = config;
