import { useDispatch, useSelector } from 'react-redux';
import type { RootState } from '../redux/rootReducer';
import type { AppDispatch } from '../redux/thunks';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
