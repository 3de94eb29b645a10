import { useEffect } from 'react';

export const router = {
  back: jest.fn(),
  canDismiss: () => false,
  canGoBack: () => true,
  dismissAll: jest.fn(),
  dismissTo: jest.fn(),
  navigate: jest.fn(),
  push: jest.fn(),
  replace: jest.fn(),
  setParams: jest.fn(),
};
const navigation = { addListener: () => () => {}, dispatch: jest.fn(), setOptions: jest.fn() };

export const useLocalSearchParams = jest.fn(() => ({}));
export const useRoute = () => ({ params: useLocalSearchParams() });
export const useIsFocused = () => true;
export const useNavigation = () => navigation;
export const useFocusEffect = (effect) => useEffect(effect, [effect]);

export function Redirect({ href }) {
  useEffect(() => void router.replace(href), [href]);
  return null;
}
