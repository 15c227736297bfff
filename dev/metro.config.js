const path = require('node:path');

const { createMetroConfig } = require('../scripts/metroConfig');

const config = createMetroConfig(__dirname);
// Without this, Metro ignores edits in src/.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
