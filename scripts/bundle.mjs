// Builds both release bundles into build/ as the phone projects do, with no phone SDK.
import { spawnSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

const ENTRY = process.argv[2] ?? 'index.js'
const NEVER_SHIPPED = ['dev', 'test']
const HERMESC = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

const root = path.dirname(import.meta.dirname)
const packageFolder = name => path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`))

function run (command, args) {
  const { error, status } = spawnSync(command, args, { cwd: root, stdio: 'inherit' })
  if (error) throw error
  if (status !== 0) process.exit(status ?? 1)
}

function findStrays (sourceMap) {
  return JSON.parse(readFileSync(sourceMap, 'utf8')).sources
    .map(source => path.relative(root, path.resolve(root, source)))
    .filter(source => NEVER_SHIPPED.includes(source.split(path.sep)[0]))
}

for (const platform of ['android', 'ios']) {
  const folder = path.join(root, 'build', platform)
  const [bundle, sourceMap, bytecode] = ['js', 'js.map', 'hbc'].map(extension => path.join(folder, `index.${extension}`))
  rmSync(folder, { recursive: true, force: true })
  mkdirSync(folder, { recursive: true })

  run(process.execPath, [
    path.join(packageFolder('react-native'), 'cli.js'), 'bundle', '--platform', platform, '--entry-file', ENTRY,
    '--dev', 'false', '--minify', 'false', '--bundle-output', bundle, '--sourcemap-output', sourceMap, '--assets-dest', folder
  ])

  const strays = findStrays(sourceMap)
  if (strays.length > 0) {
    rmSync(folder, { recursive: true })
    console.error([`The ${platform} release bundle holds files that must not ship:`, ...strays].join('\n  '))
    process.exit(1)
  }

  const hermesc = path.join(packageFolder('hermes-compiler'), 'hermesc', HERMESC[process.platform])
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle])
  console.log(`${path.relative(root, bytecode)}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`)
}
