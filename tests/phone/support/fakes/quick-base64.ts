export const fromByteArray = (bytes) => Buffer.from(bytes).toString('base64');

export const toByteArray = (text) => new Uint8Array(Buffer.from(text, 'base64'));
