/** A phone reads QR codes with a decoder that is built into the app. */
export async function prepareCodeReader(): Promise<void> {}
