import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import importPlugin from 'eslint-plugin-import'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

const MAY_IMPORT = {
  screens: ['ui', 'styles', 'i18n', 'store', 'instrument', 'formats', 'survey', 'tools'],
  ui: ['styles', 'i18n', 'tools'],
  styles: [],
  i18n: [],
  store: ['instrument', 'formats', 'survey', 'tools'],
  device: ['instrument', 'tools'],
  instrument: ['survey', 'tools'],
  formats: ['survey', 'tools'],
  survey: ['tools'],
  tools: []
}

const layerZones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./src/${folder}`,
  from: './src',
  except: [folder, ...allowed].map(name => `./${name}`)
}))

const NOT_IN_HERMES = 'Hermes does not have it.'
const SPECS = ['**/*.spec.{js,jsx}']

export default [
  { ignores: ['build/', 'android/', 'ios/', 'test-results/', 'coverage/'] },
  js.configs.recommended,
  stylistic.configs.customize({ braceStyle: '1tbs', commaDangle: 'never', quoteProps: 'as-needed' }),
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  { ...reactHooks.configs.flat.recommended, ignores: ['e2e/**'] },
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } }
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      '@stylistic/arrow-parens': ['error', 'as-needed'],
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/list-style': 'off',
      '@stylistic/max-len': ['error', { code: 140, ignoreUrls: true, ignoreRegExpLiterals: true }],
      '@stylistic/multiline-ternary': 'off',
      '@stylistic/operator-linebreak': ['error', 'after', { overrides: { '?': 'before', ':': 'before' } }],
      '@stylistic/space-before-function-paren': ['error', 'always'],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': ['error', { groups: [['builtin', 'external'], ['parent', 'sibling', 'index']], 'newlines-between': 'always' }]
    }
  },
  {
    files: ['src/**'],
    ignores: SPECS,
    languageOptions: {
      globals: Object.fromEntries(
        ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'performance'].map(name => [name, 'readonly'])
      )
    },
    rules: {
      'import/no-restricted-paths': ['error', {
        zones: [...layerZones, { target: './src', from: ['./dev', './test'] }, { target: './src/App.jsx', from: './src/device' }]
      }],
      'no-restricted-globals': ['error',
        ...['TextDecoder', 'structuredClone', 'Buffer', 'crypto'].map(name => ({ name, message: NOT_IN_HERMES }))
      ],
      'no-restricted-properties': ['error',
        { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: NOT_IN_HERMES },
        { property: 'toSorted', message: NOT_IN_HERMES }
      ]
    }
  },
  {
    files: ['src/{instrument,formats,survey,tools}/**'],
    ignores: SPECS,
    rules: {
      'no-restricted-imports': ['error', {
        patterns: [{ regex: '^@?(react|redux)', message: 'The field\'s rules know neither React, React Native nor Redux.' }]
      }]
    }
  },
  { files: ['*.{js,mjs}', '{bench,dev,e2e,scripts,test}/**'], languageOptions: { globals: { ...globals.node, ...globals.browser } } },
  { files: [...SPECS, 'test/**'], ignores: ['e2e/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } }
]
