import { useState } from 'react'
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
  const [work, setWork] = useState(null)
  const waiting = lines.filter(line => !line.refusal && !line.isAdded)

  async function pick () {
    setWork('reading')
    setPickError(null)
    await dispatch(pickImportFiles(boreholeId)).then(picked => picked.length > 0 && setLines(picked), setPickError)
    setWork(null)
  }

  // Each survey is one write. After a failure the rest stay on the list, to be added once there is room.
  async function add () {
    setWork('adding')
    for (const line of waiting) {
      if (!await dispatch(importSurvey(boreholeId, line))) return setWork(null)
      setLines(current => current.map(each => each === line ? { ...line, isAdded: true } : each))
    }
    if (navigation.isFocused()) navigation.goBack()
  }

  const titles = { title: t('import.title'), subtitle: borehole.code }
  if (!held.isReady) return <Screen {...titles}><Unavailable held={held} /></Screen>

  const choose = { label: t('import.choose'), onPress: pick, loading: work === 'reading', disabled: work === 'adding' }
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
      {waiting.length > 0 && <Button grow label={t('import.add', { count: waiting.length })} loading={work === 'adding'} onPress={add} />}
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
