import ImageOff from 'lucide-react-native/icons/image-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import User from 'lucide-react-native/icons/user';
import type { Mark } from '../../redux/api';
import { isPhotoDeleted } from '../../services/marks/mark-photo';
import type { IconComponent } from '../images/Icon';

/** The icon in a mark's photo frame while it shows no photo. */
export function getMarkPlaceholderIcon(mark: Mark): IconComponent {
  if (mark.source === 'admin') {
    return PenLine;
  }
  return isPhotoDeleted(mark) ? ImageOff : User;
}
