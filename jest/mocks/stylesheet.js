// NativeWind compiles the stylesheet in Metro, so classes have no effect here.
module.exports = {};
