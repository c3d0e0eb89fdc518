import { openThread } from '@nearhand/shared/reach';
import { useNavigation } from '@react-navigation/native';
import { invokeOperation } from '../../services/invoke-operation';
import { useAction, type Action } from '../useAction';

/** Navigates to the thread with `userId`, creating it on first use. */
export function useOpenThread(): Action<[userId: string]> {
  const navigation = useNavigation();
  return useAction(async (userId: string) =>
    navigation.navigate('Thread', await invokeOperation(openThread, { userId })),
  );
}
