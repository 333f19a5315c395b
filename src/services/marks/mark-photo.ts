import type { Mark } from '../../redux/api';

/** Every mark from a phone arrives with a photo, so one without has had it deleted. */
export function isPhotoDeleted(
  mark: Pick<Mark, 'source' | 'photoRef'>,
): boolean {
  return mark.source !== 'admin' && mark.photoRef === null;
}
