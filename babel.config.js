module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    ['inline-import', { extensions: ['.sql'] }],
    // Jest runs CommonJS, in which import() does not exist.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
