import { useDispatch, useSelector } from 'react-redux';
import { migrations } from './migrations';
import { openStore } from './open';
import type { RootState } from './reducer';

export type { RootState };

export const { store, persistor, syncState } = openStore(migrations);

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
