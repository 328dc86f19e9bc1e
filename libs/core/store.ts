import { useDispatch, useSelector } from 'react-redux';
import type { Session } from '../redux/session/openSession';
import type { AppDispatch, RootState } from '../redux/core/types';
import { requiredContext } from './requiredContext';

export const [SessionContext, useSession] = requiredContext<Session>('Session');

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
