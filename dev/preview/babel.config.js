module.exports = require("../../apps/mobile/babel.config")
