import manifestUrl from '@vladmandic/face-api/model/tiny_face_detector_model-weights_manifest.json?url';
import weightsUrl from '@vladmandic/face-api/model/tiny_face_detector_model.bin?url';

type FaceApi = typeof import('@vladmandic/face-api');

/** The parts of TensorFlow.js that face-api bundles without declaring their types. */
interface TensorFlow {
  setBackend(name: string): Promise<boolean>;
  io: {
    decodeWeights(
      weights: ArrayBuffer,
      specs: unknown,
    ): Parameters<FaceApi['nets']['tinyFaceDetector']['loadFromWeightMap']>[0];
  };
}

// The smallest input that still separates two faces; the cost grows with its square.
const DETECTOR_OPTIONS = { inputSize: 128, scoreThreshold: 0.4 };

let faceApiPromise: Promise<FaceApi> | undefined;

async function loadFaceApi(): Promise<FaceApi> {
  const [faceApi, manifest, weights] = await Promise.all([
    import('@vladmandic/face-api'),
    fetch(manifestUrl).then(response => response.json()),
    fetch(weightsUrl).then(response => response.arrayBuffer()),
  ]);
  const tensorFlow = faceApi.tf as unknown as TensorFlow;
  // Without a GPU, compiling the WebGL shaders takes longer than the detection.
  await tensorFlow.setBackend('cpu');
  faceApi.nets.tinyFaceDetector.loadFromWeightMap(
    tensorFlow.io.decodeWeights(weights, manifest[0].weights),
  );
  return faceApi;
}

export async function detectFaceCount(
  frame: HTMLCanvasElement,
): Promise<number> {
  faceApiPromise ??= loadFaceApi();
  const faceApi = await faceApiPromise;
  const faces = await faceApi.detectAllFaces(
    frame,
    new faceApi.TinyFaceDetectorOptions(DETECTOR_OPTIONS),
  );
  return faces.length;
}
