import type { ActiveRecording, AudioRecorder } from '@faseela/mobile/src/services/audioRecorder';

const openMicrophone = (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({ audio: true });

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

async function startRecording(): Promise<ActiveRecording> {
  const stream = await openMicrophone();
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 64_000 });
  const output = new Promise<Blob>(resolve => {
    recorder.addEventListener('dataavailable', event => resolve(event.data));
  });
  recorder.start();
  const startTime = performance.now();

  return {
    getStatus: () => ({
      isRecording: recorder.state === 'recording',
      durationMs: performance.now() - startTime,
      levelDb: measureLevelDb(analyser),
    }),
    async stopRecording() {
      const durationMs = performance.now() - startTime;
      recorder.stop();
      const uri = URL.createObjectURL(await output);
      closeMicrophone(stream);
      void audioContext.close();
      return { uri, durationMs };
    },
  };
}

export const browserAudioRecorder: AudioRecorder = {
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'microphone' })).state === 'granted',
  async requestPermission() {
    try {
      closeMicrophone(await openMicrophone());
      return true;
    } catch {
      return false;
    }
  },
  startRecording,
};
