const SHIPPED_AS_MODULES = [
  '@?react-native.*', '@react-navigation', '@sayem314', '@shopify/flash-list',
  'react-redux', '@reduxjs/toolkit', 'immer', 'react-error-boundary', 'd3-.*', 'internmap'
]

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.spec.{js,jsx}'],
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js')
  },
  transformIgnorePatterns: [`node_modules/(?!(${SHIPPED_AS_MODULES.join('|')})/)`],
  setupFiles: ['./test/seedProperties.js'],
  testTimeout: 60_000
}
