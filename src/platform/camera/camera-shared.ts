import type { Ref } from 'react';

/** Resolves to the address of a picture in the clear, which the caller must hand to `discardPicture`. */
export type Shutter = { takePicture(): Promise<string> };

export type ViewfinderProps = { ref: Ref<Shutter>; onReady(): void; onFail(): void };
