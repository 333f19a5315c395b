import type { Me } from '../redux/api';
import { selectAccount } from '../redux/slices/sessionSlice';
import { useAppSelector } from './useStore';

/** The signed-in user with their organisation and its sites. Available offline. */
export function useAccount(): Me {
  const account = useAppSelector(selectAccount);
  if (account === null) {
    throw new Error('useAccount requires a signed-in user');
  }
  return account;
}
