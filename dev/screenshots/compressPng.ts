import { constants, crc32, deflateSync } from "node:zlib";
import type { Page } from "@playwright/test";

const SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
/** 8 bits per channel, RGB, and the default compression, filter and interlace methods. */
const PIXEL_FORMAT = Buffer.from([8, 2, 0, 0, 0]);
const FILTER_TYPE_NONE = Buffer.from([0]);

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, ...fields: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...fields]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

/** Returns each row of pixels as RGB bytes in base64. */
function decodeImage(page: Page, png: Buffer) {
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const image = await createImageBitmap(await response.blob());
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext("2d");
    if (!context) throw new Error(`No 2d context for a canvas of ${width} × ${height} pixels`);
    context.drawImage(image, 0, 0);
    const rows = Array.from({ length: height }, (_, y) => {
      const rgba = context.getImageData(0, y, width, 1).data;
      return btoa(String.fromCharCode(...rgba.filter((_, index) => index % 4 !== 3)));
    });
    return { width, height, rows };
  }, png.toString("base64"));
}

/** Re-encodes an opaque PNG without row filters, which enlarge images of flat colour and text. */
export async function compressPng(page: Page, png: Buffer): Promise<Buffer> {
  const { width, height, rows } = await decodeImage(page, png);
  const scanlines = rows.flatMap((row) => [FILTER_TYPE_NONE, Buffer.from(row, "base64")]);
  const level = constants.Z_BEST_COMPRESSION;
  return Buffer.concat([
    SIGNATURE,
    encodeChunk("IHDR", encodeUint32(width), encodeUint32(height), PIXEL_FORMAT),
    encodeChunk("IDAT", deflateSync(Buffer.concat(scanlines), { level })),
    encodeChunk("IEND"),
  ]);
}
