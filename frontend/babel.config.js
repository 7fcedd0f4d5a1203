module.exports = {
    presets: ["babel-preset-expo"],
    // Jest runs CommonJS, so it needs import() compiled to require().
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
