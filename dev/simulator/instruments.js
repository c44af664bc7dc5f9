import moment from 'moment'

const daysFromNow = days => moment().add(days, 'days').format('YYYY-MM-DD')

export const PROBE = { type: 'info', kind: 'probe', serial: 'PRB-0421', model: 'MEMS-2', firmware: '2.1', wheelbaseM: 0.5 }
export const REEL = { type: 'info', kind: 'reel', serial: 'REL-0107', model: 'CR-100', firmware: '1.4' }
const SPARE = { ...PROBE, serial: 'PRB-0977', model: 'MEMS-2E', wheelbaseM: 0.6096 }

export function probeDates (choice, calibrationDue) {
  const dueOn = due => ({ calibrationDate: moment(due, 'YYYY-MM-DD').subtract(1, 'year').format('YYYY-MM-DD'), calibrationDue: due })
  // The usual calibration stays put through the year, and so keeps matching the sample baselines.
  const usual = { calibrationDate: moment().subtract(1, 'year').format('YYYY-01-01'), calibrationDue: daysFromNow(200) }
  return {
    valid: calibrationDue ? dueOn(calibrationDue) : usual,
    soon: dueOn(daysFromNow(10)),
    expired: dueOn(daysFromNow(-1)),
    fresh: dueOn(daysFromNow(360)),
    none: {}
  }[choice]
}

/** The instruments within reach just now, each `{ id, info, hasProfile, isSilent }`. */
export function instrumentsInRange ({ probe, reel, spare }) {
  const device = (id, info, link) => ({ id, info, hasProfile: link !== 'foreign', isSilent: link === 'silent' })
  return [
    probe !== 'away' && device(probe === 'renamed' ? 'probe-renamed' : 'probe', probe === 'swapped' ? SPARE : PROBE, probe),
    reel !== 'away' && device('reel', REEL, reel),
    spare === 'on' && device('spare', SPARE)
  ].filter(Boolean)
}
