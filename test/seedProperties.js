import fc from 'fast-check'

// Every property test meets the same cases on every run. SEED tries others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 421) })
