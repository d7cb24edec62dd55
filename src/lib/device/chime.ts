import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import chime from '../../../assets/chime.wav';

let player: AudioPlayer | undefined;

/** Plays over other apps' audio, such as directions in the car, and obeys the silent switch. */
export async function playChime(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  player ??= createAudioPlayer(chime);
  await player.seekTo(0);
  player.play();
}
