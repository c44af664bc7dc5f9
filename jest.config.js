const ESM_PACKAGES = [
  '@?react-native.*', '@react-navigation', '@sayem314', '@shopify/flash-list',
  'react-redux', '@reduxjs/toolkit', 'immer', 'react-error-boundary', 'd3-.*', 'internmap'
]

/** A Jest project that resolves `.android.js` or `.ios.js` files as Metro does for `platform`. */
function createProject (platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['src', 'dev', 'test'],
    testMatch,
    transform: {
      '\\.(jsx|mjs)$': 'babel-jest',
      '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js')
    },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    setupFiles: ['./test/seedProperties.js']
  }
}

module.exports = {
  // Every spec runs as iOS. Those named *.phone.spec.* also run as Android.
  projects: [createProject('ios', ['**/*.spec.{js,jsx}']), createProject('android', ['**/*.phone.spec.{js,jsx}'])],
  testTimeout: 120_000
}
