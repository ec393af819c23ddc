// Jest reads this file.
module.exports = require('./app/babel.config.cjs');
