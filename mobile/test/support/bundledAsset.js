// Metro turns an asset into a number, by which expo-asset finds it.
module.exports = 1;
