import { useController } from 'react-hook-form'

import { TextField } from '../../ui'
import { useUnits } from '../hooks/useUnits'
import { FIELD_KINDS } from './fieldKinds'

/** One field of a `useFields` form. A length gets its unit added to the label. */
export function Field ({ form: { control, kinds }, name, label, ...input }) {
  const { unit } = useUnits()
  // Rules span fields, so correcting one may clear another's error.
  const { field: { ref, value, onChange }, fieldState } = useController({ control, name, rules: { deps: Object.keys(kinds) } })
  const kind = FIELD_KINDS[kinds[name]]

  return (
    <TextField
      {...kind.input}
      {...input}
      ref={ref}
      label={kind.isLength ? `${label} (${unit})` : label}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  )
}
