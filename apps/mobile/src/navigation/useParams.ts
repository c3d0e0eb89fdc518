import { useRoute } from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './params.types';

/** `const { assetId } = useParams<'AssetDetail'>()` */
export function useParams<Name extends ScreenName>(): NonNullable<ScreenParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<ScreenParams[Name]>;
}
