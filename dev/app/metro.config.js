const { resolve } = require('node:path');

const config = require('../../createMetroConfig')(__dirname);

config.watchFolders = [resolve(__dirname, '../..')];

module.exports = config;
