import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { lengthIn } from '../../tools/units'
import { useUnits } from '../hooks/useUnits'
import { FIELD_KINDS } from './fieldKinds'

/**
 * A form over stored values.
 * @param {Object<string, keyof FIELD_KINDS>} kinds
 * @param {object} stored What the fields start from. A field left as it was keeps this exact value.
 * @param {(values: object) => Object<string, import('../../survey/validation').Problem>} problemsOf
 */
export function useFields (kinds, stored, problemsOf) {
  const { t } = useTranslation()
  const { unit } = useUnits()
  const mapFields = make => Object.fromEntries(Object.entries(kinds).map(([name, kind]) => [name, make(name, FIELD_KINDS[kind])]))
  const [shown] = useState(() => mapFields((name, kind) => kind.show(stored[name], unit)))

  function readField (texts, name, kind) {
    const isUnchanged = texts[name] && texts[name] === shown[name]
    return isUnchanged ? { value: stored[name] } : kind.read(texts[name], unit)
  }

  const valuesOf = texts => mapFields((name, kind) => readField(texts, name, kind).value)

  function describe ({ code, min, max }, kind) {
    if (code !== 'out-of-range' || !kind.isLength) return t(`problems.${code}`, { min, max })
    // Rounded inward, so that the limits named are themselves allowed.
    return t('problems.out-of-range', {
      min: Math.ceil(lengthIn(unit, min) * 100) / 100,
      max: `${Math.floor(lengthIn(unit, max) * 100) / 100} ${unit}`
    })
  }

  function resolver (texts) {
    const values = valuesOf(texts)
    const problems = problemsOf(values)
    const errors = Object.entries(mapFields((name, kind) => {
      const problem = readField(texts, name, kind).problem ?? problems[name]
      return problem && { type: problem.code, message: describe(problem, kind) }
    })).filter(([, error]) => error)
    return { values: errors.length > 0 ? {} : values, errors: Object.fromEntries(errors) }
  }

  const { control, handleSubmit } = useForm({ defaultValues: shown, resolver })
  return { control, handleSubmit, kinds, valuesOf }
}
