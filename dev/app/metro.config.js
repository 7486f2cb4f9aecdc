const { createMetroConfig } = require('../../apps/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
