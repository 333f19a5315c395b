import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconComponent } from '../../../components/images/Icon';
import { usePhotoSource } from '../../../hooks/usePhotoSource';
import { radii, useThemeColors } from '../../../themes';

interface FacePhotoProps {
  photoRef: string | null;
  /** Shown until the photo has loaded, or without one. */
  placeholderIcon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

/** A square thumbnail as wide as its parent. The text beside it is its label. */
export function FacePhoto({
  photoRef,
  placeholderIcon = User,
  style,
}: FacePhotoProps): ReactElement {
  const backgroundColor = useThemeColors().avatar;
  const photo = usePhotoSource(photoRef);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      <Icon icon={placeholderIcon} size={24} color="textSecondary" />
      {photo && <Image source={photo} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
