import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

const here = path => fileURLToPath(new URL(path, import.meta.url))

// Libraries ship their browser builds as .web.js. The app itself has none.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json']

export default defineConfig(({ mode }) => ({
  root: here('.'),
  base: './',
  publicDir: here('../assets'),
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis', 'process.env.NODE_ENV': JSON.stringify(mode) },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { outDir: here(`../build/web/${mode}`), emptyOutDir: true, minify: mode === 'production', chunkSizeWarningLimit: 8000 }
}))
