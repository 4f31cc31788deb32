// A development build is compiled as the store's is.
module.exports = { extends: require.resolve('@self-care/app/babel.config') };
