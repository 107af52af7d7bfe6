import { useWindowDimensions } from 'react-native';
import { meetingSizes } from '../../theme/meetingTokens';

/** True on a tablet in either orientation, and in half of its screen. */
export function useIsSideBySide(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= meetingSizes.sideBySideWidth;
}
