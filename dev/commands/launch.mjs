import { resolve } from 'node:path'
import { runnerImport } from 'vite'

// Node can't resolve the app's folder imports, so Vite loads the command. Its `main(args)` returns the exit status.
const [command, ...args] = process.argv.slice(2)
const { module } = await runnerImport(resolve(command), { logLevel: 'silent' })

// npm runs scripts from the project's root, but file names are meant from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.')
process.exitCode = await module.main(args)
