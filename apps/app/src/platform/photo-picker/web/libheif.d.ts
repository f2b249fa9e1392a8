/** The package's own types cover only its C functions. This build has the WebAssembly inside it. */
declare module 'libheif-js/libheif-wasm/libheif-bundle.js' {
  interface HeifImage {
    is_primary(): boolean;
    get_width(): number;
    get_height(): number;
    display(target: ImageData, done: (filled: ImageData | null) => void): void;
    free(): void;
  }

  export default function loadLibheif(): { HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] } };
}
