import { FakeStorage } from '../../../test/fakeStorage'
import { createRowStore } from './rowStore'

describe('createRowStore', () => {
  it.each([
    ['3 MB of three-byte characters', '測'.repeat(1_000_000)],
    ['a surrogate pair at every part boundary', `x${'🛠'.repeat(600_000)}`]
  ])('reads back a row with %s', async (_, text) => {
    const rowStore = createRowStore(new FakeStorage())
    await rowStore.write([['large', [text]]])
    const [[storedText]] = await rowStore.read(['large'])
    expect(storedText === text).toBe(true)
  })

  it('reports a row with a missing part as damaged', async () => {
    const rowStore = createRowStore(new FakeStorage({ large: '3', 'large#0': '["a', 'large#2': 'c"]' }))
    await expect(rowStore.read(['large'])).rejects.toMatchObject({ code: 'damaged' })
  })
})
