import { useNavigation } from '@react-navigation/native';

export const sectionRouteName = screenName => `${screenName}Section`;

/** Gives a function that opens a tab or rail item at its first screen, such as ('Pos', {orderId}). */
export const useOpenSection = () => {
  const navigation = useNavigation();
  return (screen, params) =>
    navigation.navigate(sectionRouteName(screen), { screen, params, pop: true });
};
