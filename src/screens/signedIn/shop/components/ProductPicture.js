import { useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components';
import { useSession } from '../../../../hooks/useSession';
import { colors, radii, tones } from '../../../../styles/theme';
import { productLooks } from '../productLooks';

/** A product's photo, or its tile if it has none or that cannot be fetched. It fills the width unless it is `square`. */
const ProductPicture = ({ product, height, square, style }) => {
  const { config } = useSession();
  const [failedId, setFailedId] = useState();
  const { photoId } = product;
  const fallBack = useCallback(() => setFailedId(photoId), [photoId]);
  const { icon, tone } = productLooks(product);
  const hasPhoto = Boolean(photoId) && photoId !== failedId;
  const backgroundColor = hasPhoto ? colors.card : tones[tone].tint;

  return (
    <View
      aria-hidden
      style={[styles.frame, { height, backgroundColor }, square && { width: height }, style]}
    >
      {hasPhoto ? (
        <Image
          source={{ uri: `${config.apiUrl}/shop-photos/${photoId}` }}
          resizeMode="contain"
          onError={fallBack}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} tone={tone} size={Math.max(24, height * 0.45)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});

export default ProductPicture;
