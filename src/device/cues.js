import { Platform, Vibration } from 'react-native'
import Sound from 'react-native-sound'

// One, two and three buzzes. Android alternates pause and buzz; iOS always buzzes for 400 ms and takes the time between starts.
const VIBRATIONS = {
  saved: { android: [0, 200], ios: [0] },
  attention: { android: [0, 450, 150, 450], ios: [0, 550] },
  finished: { android: [0, 150, 100, 150, 100, 700], ios: [0, 750, 750] }
}

/**
 * `play(cue)` sounds and vibrates, cutting off the cue before it: 'saved' (pull up), 'attention' (look at the screen) or
 * 'finished' (the pass is over).
 */
export function createCues () {
  // AppDelegate.swift sets iOS's audio category: to mix, Sound.setCategory adds an option that is only valid for recording.
  let latest

  return {
    play (cue) {
      // No sound stays loaded: on iOS the library replays the last one after a call or a change of headset, a false "pull up".
      latest?.release()
      const sound = new Sound(`cue_${cue}.wav`, Sound.MAIN_BUNDLE, () => {
        if (sound === latest) sound.play(() => sound.release())
        else sound.release()
      })
      latest = sound

      // iOS ignores a pattern while another is running.
      Vibration.cancel()
      Vibration.vibrate(VIBRATIONS[cue][Platform.OS])
    }
  }
}
