import { readFileSync } from 'node:fs';
import path from 'node:path';

export const DRAWN_FACE_JPEG = readFileSync(
  path.join(__dirname, '../assets/drawn-face.jpg'),
);

/** A multipart body with `fields` and the drawn face as its `photo` part. */
export function createPhotoForm(
  fields: Record<string, string | number | boolean>,
): FormData {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) =>
    form.append(name, String(value)),
  );
  form.append(
    'photo',
    new Blob([DRAWN_FACE_JPEG], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return form;
}
