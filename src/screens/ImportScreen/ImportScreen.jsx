import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectBorehole } from '../../store/boreholes'
import { importSurvey, pickImportFiles } from '../../store/surveys'
import { Button, EmptyState, Notice, Row, Text } from '../../ui'
import { Screen } from '../components/Screen'
import { Unavailable } from '../components/Unavailable'
import { useHeldRecords } from '../hooks/useHeldRecords'
import { FileLine } from './components/FileLine'

export function ImportScreen ({ navigation, route: { params: { boreholeId } } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const held = useHeldRecords({ boreholeId })
  const borehole = useSelector(state => selectBorehole(state, boreholeId))
  const [lines, setLines] = useState([])
  const [pickError, setPickError] = useState(null)
  const isAdding = useRef(false)
  const waiting = lines.filter(line => !line.refusal && !line.isAdded)

  async function pickFiles () {
    // Files picked during addSurveys() would not be checked against the surveys still to be added.
    if (isAdding.current) return
    setPickError(null)
    await dispatch(pickImportFiles(boreholeId)).then(picked => picked.length > 0 && setLines(picked), setPickError)
  }

  // Each survey is one write. After a failed write, the remaining lines stay listed for a retry.
  async function addSurveys () {
    isAdding.current = true
    const addedLines = new Set()
    for (const line of waiting) {
      if (!await dispatch(importSurvey(boreholeId, line))) break
      addedLines.add(line)
    }
    isAdding.current = false

    if (addedLines.size < waiting.length) setLines(lines.map(line => addedLines.has(line) ? { ...line, isAdded: true } : line))
    else if (navigation.isFocused()) navigation.goBack()
  }

  const titles = { title: t('import.title'), subtitle: borehole.code }
  if (!held.isReady) return <Screen {...titles}><Unavailable held={held} /></Screen>

  const choose = { label: t('import.choose'), onPress: pickFiles }
  if (lines.length === 0 && !pickError) {
    return (
      <Screen {...titles}>
        <EmptyState
          icon="tray-arrow-down"
          title={t('import.empty')}
          text={t('import.emptyText', { borehole: borehole.code })}
          action={choose}
        />
      </Screen>
    )
  }

  const footer = (
    <Row wrap>
      <Button grow kind={waiting.length > 0 ? 'secondary' : 'primary'} {...choose} />
      {waiting.length > 0 && <Button grow label={t('import.add', { count: waiting.length })} onPress={addSurveys} />}
    </Row>
  )

  return (
    <Screen {...titles} footer={footer} scrolls>
      {pickError && <Notice isUrgent tone="poor" title={t('import.pickFailed')} text={pickError.message} />}
      {waiting.length > 0 && <Text tone="muted">{t('import.check', { borehole: borehole.code })}</Text>}
      {lines.map((line, order) => <FileLine key={order} line={line} />)}
    </Screen>
  )
}
