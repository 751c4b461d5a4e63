import Waveform from './Waveform';

const BAR_COUNT = 24;
const SILENCE = Array(BAR_COUNT).fill(0);
/** About -26 dBFS, a quiet voice. Without it, room noise would fill the bars. */
const MINIMUM_PEAK_LEVEL = 0.05;

/**
 * The latest levels of a recording in progress. Other props go to Waveform.
 * @param {{levels: number[]}} props Linear amplitudes from 0 to 1.
 */
export default function LiveWaveform({levels, ...waveformProps}) {
  return (
    <Waveform
      color="coral"
      barCount={BAR_COUNT}
      minimumPeakLevel={MINIMUM_PEAK_LEVEL}
      levels={[...SILENCE, ...levels].slice(-BAR_COUNT)}
      {...waveformProps}
    />
  );
}
