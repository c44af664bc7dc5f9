import { persistStore } from 'redux-persist'

import { createQueue } from '../../tools/queue'
import { deletionsSwept } from '../records/deletedSlice'
import { ON_DEMAND_BRANCHES, ownersOf } from './layout'
import { loadersFor } from './loaders'
import { changeConfirmed, changeDiscarded, changeStaged, rowsEvicted, rowsLoaded } from './staging'
import { StorageError } from './storageError'

/**
 * The only way to the records. Every load and change takes its turn in one queue, so writes never overlap.
 * - `open()` reads the catalog, and may be tried again.
 * - `commit(action, needs)` resolves once the change is on disk, or rejects and changes nothing.
 * - `hold(needs)` keeps rows in memory until `release()`. Its `loaded` resolves with the ids of surveys found damaged.
 */
export function createRecordKeeper ({ store, engine, rowStore }) {
  const inTurn = createQueue()
  const holds = new Set()
  const saved = () => store.getState().records.saved
  let persistor = null

  async function writeStaged () {
    await persistor.flush()
    await engine.outcome()
  }

  async function changeMemoryOnly (action) {
    store.dispatch(action)
    engine.adopt(saved())
    await persistor.flush()
  }

  async function load ({ branch, id, read }) {
    if (!persistor) throw new StorageError('read-failed')
    if (saved()[branch][id]) return
    const value = await read(rowStore, saved())
    if (value) await changeMemoryOnly(rowsLoaded({ branch, id, value }))
  }

  async function evictUnheld () {
    for (const branch of ON_DEMAND_BRANCHES) {
      for (const id of Object.keys(saved()[branch])) {
        const isHeld = [...holds].flat().some(loader => loader.branch === branch && loader.id === id)
        if (!isHeld) await changeMemoryOnly(rowsEvicted({ branch, id }))
      }
    }
  }

  function commit (action, needs = {}) {
    const committed = inTurn(async () => {
      if (!persistor) throw new StorageError('read-failed')
      for (const loader of loadersFor(needs)) await load(loader)

      const before = store.getState().records
      store.dispatch(changeStaged(action))
      if (store.getState().records === before) return
      try {
        await writeStaged()
      } catch (error) {
        store.dispatch(changeDiscarded())
        await persistor.flush()
        throw error
      }
      store.dispatch(changeConfirmed())
      if (saved().deleted !== before.saved.deleted) sweep()
    })
    inTurn(evictUnheld)
    return committed
  }

  // Nothing writes to a deleted record's rows, so this need not hold up the queue. If it fails, the next start takes it up.
  async function sweep () {
    const ids = new Set(Object.keys(saved().deleted))
    if (ids.size === 0) return
    await rowStore.keys()
      .then(keys => rowStore.remove(keys.filter(key => ownersOf(key).some(owner => ids.has(owner)))))
      .then(() => commit(deletionsSwept([...ids])))
      .catch(() => {})
  }

  return {
    commit,

    open: () => inTurn(async () => {
      if (persistor) return
      await engine.open()
      await new Promise(resolve => {
        persistor = persistStore(store, null, resolve)
      })
      await persistor.flush()
      store.dispatch(changeConfirmed())
      sweep()
    }),

    hold (needs) {
      const loaders = loadersFor(needs)
      holds.add(loaders)
      const loaded = inTurn(async () => {
        const damagedIds = []
        for (const loader of loaders) {
          await load(loader).catch(error => {
            if (loader.branch !== 'readings' || error.code !== 'damaged') throw error
            damagedIds.push(loader.id)
          })
        }
        return damagedIds
      })
      return {
        loaded,
        release () {
          holds.delete(loaders)
          inTurn(evictUnheld)
        }
      }
    }
  }
}
