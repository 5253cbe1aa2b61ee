export const unreleasedObjects = new Set<SharedObject>();
export const saveImage = jest.fn();
export const PHOTO_URI = 'file:///app/cache/photo-4000x3000.jpg';

/** Like Expo's shared objects, throws on use after `release`. */
export class SharedObject {
  constructor() {
    unreleasedObjects.add(this);
  }

  assertNotReleased() {
    if (!unreleasedObjects.has(this)) {
      throw new Error('Cannot use a shared object that was already released');
    }
  }

  release() {
    unreleasedObjects.delete(this);
  }
}

export class Bitmap extends SharedObject {
  constructor(
    public width: number,
    public height: number
  ) {
    super();
  }

  async saveAsync(options) {
    this.assertNotReleased();
    await saveImage(options);
    return {
      uri: 'file:///app/cache/output',
      width: this.width,
      height: this.height,
      base64: null
    };
  }
}

class ManipulatorContext extends SharedObject {
  constructor(private size: { width: number; height: number } | null) {
    super();
  }

  resize(size) {
    this.size = size;
  }

  rotate(degrees: number) {
    if (this.size && degrees % 180 !== 0) {
      this.size = { width: this.size.height, height: this.size.width };
    }
  }

  async renderAsync() {
    this.assertNotReleased();
    if (!this.size) {
      throw new Error('Could not load the image');
    }
    return new Bitmap(this.size.width, this.size.height);
  }
}

export const ImageManipulator = {
  manipulate(source: string | Bitmap) {
    if (typeof source === 'string') {
      return new ManipulatorContext(source === PHOTO_URI ? { width: 4000, height: 3000 } : null);
    }
    source.assertNotReleased();
    return new ManipulatorContext(source);
  }
};

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };
