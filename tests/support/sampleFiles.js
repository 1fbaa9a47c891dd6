import { Buffer } from "node:buffer";

// RIFF, format and data chunk headers for 3 s of 8-bit mono PCM at 8 kHz.
const WAV_HEADER = Buffer.from(
  "52494646e45d000057415645" +
    "666d74201000000001000100401f0000401f000001000800" +
    "64617461c05d0000",
  "hex",
);

export const SAMPLE_AUDIO = {
  name: "Harbour Static.wav",
  mimeType: "audio/wav",
  content: Buffer.concat([WAV_HEADER, Buffer.alloc(24_000, 128)]),
};

export const SAMPLE_PHOTO = {
  name: "photo.png",
  mimeType: "image/png",
  content: Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
    "base64",
  ),
};

export const SAMPLE_PDF = {
  name: "licence.pdf",
  mimeType: "application/pdf",
  content: Buffer.from("%PDF-1.7\n%%EOF\n"),
};

/** HEIC content under a JPEG name and type. */
export const SAMPLE_HEIC_PHOTO = {
  name: "licence.jpg",
  mimeType: "image/jpeg",
  content: Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"),
};
