import { type Color, compositeColors, isOpaque } from './color';

interface Pixel {
  x: number;
  y: number;
  color: Color;
}

/**
 * A mutable image in art pixels, with its origin at the top left. Drawing methods round their
 * coordinates, clip to the bounds, blend translucent colors and return the raster for chaining.
 */
export class Raster {
  readonly width: number;
  readonly height: number;
  private readonly pixels: (Color | undefined)[];

  constructor(width: number, height: number) {
    if (![width, height].every((size) => Number.isInteger(size) && size > 0)) {
      throw new Error(`invalid raster size ${width}x${height}: expected positive integers`);
    }
    this.width = width;
    this.height = height;
    this.pixels = new Array<Color | undefined>(width * height).fill(undefined);
  }

  /** Returns `undefined` for a transparent pixel and for a position outside the bounds. */
  getPixel(x: number, y: number): Color | undefined {
    return this.containsPoint(x, y) ? this.pixels[y * this.width + x] : undefined;
  }

  setPixel(x: number, y: number, color: Color): this {
    const column = Math.round(x);
    const row = Math.round(y);
    if (!this.containsPoint(column, row)) return this;
    const background = this.getPixel(column, row);
    this.pixels[row * this.width + column] =
      background && !isOpaque(color) ? compositeColors(color, background) : color;
    return this;
  }

  /** Calls `visit` for every pixel that is not transparent, in row order. */
  forEachPixel(visit: (x: number, y: number, color: Color) => void): void {
    this.pixels.forEach((color, index) => {
      if (color) visit(index % this.width, Math.floor(index / this.width), color);
    });
  }

  /** Returns the pixels that are not transparent, in row order. */
  listPixels(): Pixel[] {
    const pixels: Pixel[] = [];
    this.forEachPixel((x, y, color) => pixels.push({ x, y, color }));
    return pixels;
  }

  fillRect(left: number, top: number, width: number, height: number, color: Color): this {
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) this.setPixel(left + x, top + y, color);
    }
    return this;
  }

  /** Draws `source` with its top left corner at (`left`, `top`). */
  drawRaster(source: Raster, left = 0, top = 0): this {
    source.forEachPixel((x, y, color) => this.setPixel(left + x, top + y, color));
    return this;
  }

  /** Draws `source` centered on `centerX`, with its last row just above `bottom`. */
  drawAnchored(source: Raster, centerX: number, bottom: number): this {
    return this.drawRaster(source, centerX - Math.floor(source.width / 2), bottom - source.height);
  }

  private containsPoint(x: number, y: number): boolean {
    return x >= 0 && x < this.width && y >= 0 && y < this.height;
  }
}

/** Rasters by sprite name. A name is `<group>/<file name>`, such as `glyph/heart`. */
export type SpriteSet = Record<string, Raster>;

/** Rasters by file name, each written once, at `scale` image pixels per art pixel. */
export type ImageSet = Record<string, { raster: Raster; scale: number }>;
