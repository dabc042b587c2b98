const { randomUUID } = require('node:crypto');
const { tmpdir } = require('node:os');

// Kept on `global`, so that files outlive `jest.resetModules` as they do a restart.
global.phoneFolder ??= `${tmpdir()}/hk-life-q phone ${randomUUID()}`;

module.exports = { phoneFolder: global.phoneFolder };
