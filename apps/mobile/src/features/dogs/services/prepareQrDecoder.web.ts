import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** Loads the decoder that expo-camera uses from our own origin; its default is a public CDN. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({
    fireImmediately: true,
    overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri },
  });
}
